import { View } from 'react-native';
import { AppText, Icon } from '../common';

/** A statement about gift cards, for dark surfaces. */
export default function GiftCardPanel({ title, body, icon = 'gift' }) {
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-card bg-primaryRaised p-3"
    >
      <View className="h-12 w-12 items-center justify-center rounded-input bg-accent">
        <Icon name={icon} size={24} />
      </View>
      <View className="flex-1">
        <AppText variant="rowTitle" color="surface">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMutedInverse">
          {body}
        </AppText>
      </View>
    </View>
  );
}

import { View } from 'react-native';
import { AppText, Icon } from '../common';

/** A line with an icon, on a HeaderCard. */
export default function FairFact({ icon, text, detail }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color="accent" />
      <View className="flex-1">
        <AppText color="surface">{text}</AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color="textMutedInverse">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

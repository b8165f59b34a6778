import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Appear, IconButton, UnreadBadge } from '../common';

/** Floats over the history while the newest message is out of view. */
export default function LatestButton({ unreadCount, onPress }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-3 right-4">
      <Appear distance={8}>
        <View className="rounded-full border border-outline bg-surface">
          <IconButton
            icon="chevron-down"
            label={t('chat.showLatest')}
            onPress={onPress}
          />
        </View>
        <View className="absolute -right-1 -top-2">
          <UnreadBadge count={unreadCount} />
        </View>
      </Appear>
    </View>
  );
}

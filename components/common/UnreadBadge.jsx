import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 99;

export default function UnreadBadge({ count }) {
  const { t } = useTranslation();
  if (!count) return null;
  return (
    <View
      role="img"
      aria-label={t('common.unreadCount', { count })}
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <AppText variant="badge" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export default function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 justify-end gap-3 overflow-hidden p-4"
    >
      <View className="h-16 w-3/4 rounded-card bg-surface" />
      <View className="h-10 w-1/2 rounded-card bg-surface" />
      <View className="h-16 w-2/3 self-end rounded-card bg-divider" />
      <View className="h-10 w-3/5 rounded-card bg-surface" />
      <View className="h-10 w-2/5 self-end rounded-card bg-divider" />
    </View>
  );
}

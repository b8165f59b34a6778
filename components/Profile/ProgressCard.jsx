import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { measureProgress } from '../../utils/profileForm';
import { AppText, Card, ProgressBar } from '../common';

export default function ProgressCard({ values }) {
  const { t } = useTranslation();
  const { ratio, missingRequiredCount } = measureProgress(values);

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="bodyStrong">{t('profile.progress')}</AppText>
        <AppText variant="secondary" color="textMuted">
          {missingRequiredCount > 0
            ? t('profile.requiredLeft', { count: missingRequiredCount })
            : t('profile.requiredDone')}
        </AppText>
      </View>
      <ProgressBar progress={ratio} label={t('profile.progress')} />
    </Card>
  );
}

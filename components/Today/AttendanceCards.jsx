import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/formatting';
import { AppText, Card, HeaderCard } from '../common';
import Figure from './Figure';

export default function AttendanceCards({ summary }) {
  const { t } = useTranslation();
  const insideCount = formatNumber(summary.insideCount);
  return (
    <>
      <HeaderCard className="gap-3">
        <View
          accessible
          role="group"
          aria-label={`${t('today.inside')}: ${insideCount}`}
          className="pr-20"
        >
          <AppText color="textMutedInverse">{t('today.inside')}</AppText>
          <AppText variant="figure" color="surface" maxFontSizeMultiplier={1.3}>
            {insideCount}
          </AppText>
        </View>
        <View className="flex-row gap-2 rounded-card bg-primaryRaised px-4 py-3">
          <Figure
            dark
            label={t('today.reserved')}
            value={summary.reservedCount}
          />
          <Figure
            dark
            label={t('today.arrived')}
            value={summary.arrivedCount}
          />
          <Figure dark label={t('today.exited')} value={summary.exitedCount} />
        </View>
      </HeaderCard>
      <View className="flex-row gap-3">
        <Card className="flex-1 flex-row">
          <Figure label={t('today.walkIns')} value={summary.walkInCount} />
        </Card>
        <Card className="flex-1 flex-row">
          <Figure
            label={t('today.interviews')}
            value={summary.interviewCount}
          />
        </Card>
      </View>
    </>
  );
}

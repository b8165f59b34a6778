import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePointsQuery } from '../../hooks/points';
import { formatNumber } from '../../utils/formatting';
import { formatCardLimit, getCardProgress } from '../../utils/points';
import { AppText, ProgressBar } from '../common';

/** Keeps its height while the points load, so that the buttons below stay put. */
export default function PointsProgress() {
  const { t } = useTranslation();
  const { data: summary } = usePointsQuery();
  const { isCapped, missingInterviews, progress } = summary
    ? getCardProgress(summary)
    : { progress: 0 };
  const hintKey = summary?.cardsDue ? 'fairs.toNextCard' : 'fairs.toFirstCard';

  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row flex-wrap items-baseline justify-between gap-x-3">
        {summary && (
          <>
            <AppText variant="bodyStrong" color="surface">
              {t('points.amount', { points: formatNumber(summary.balance) })}
            </AppText>
            <AppText
              variant="secondary"
              color="textMutedInverse"
              className="shrink"
            >
              {isCapped
                ? formatCardLimit(summary.maxGiftCards)
                : t(hintKey, { count: missingInterviews })}
            </AppText>
          </>
        )}
      </View>
      <ProgressBar dark progress={progress} label={t('points.progress')} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import { formatNumber } from '../../utils/formatting';
import { formatCardLimit, getCardProgress } from '../../utils/points';
import { Appear, AppText, HeaderCard, ProgressBar } from '../common';
import GiftCardPanel from './GiftCardPanel';

export default function BalanceCard({ summary }) {
  const { t } = useTranslation();
  const { balance, cardsDue, maxGiftCards } = summary;
  const { isCapped, missingPoints, progress } = getCardProgress(summary);

  return (
    <HeaderCard className="gap-4">
      <View className="gap-2">
        <View
          accessible
          role="group"
          aria-label={t('points.balanceLabel', {
            points: formatNumber(balance),
          })}
          className="pr-16"
        >
          <AppText color="textMutedInverse">{t('points.balance')}</AppText>
          <Appear key={balance} distance={6}>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText
                variant="figure"
                color="surface"
                maxFontSizeMultiplier={1.3}
              >
                {formatNumber(balance)}
              </AppText>
              <AppText variant="input" color="textMutedInverse">
                {t('points.unit')}
              </AppText>
            </View>
          </Appear>
        </View>
        <ProgressBar dark progress={progress} label={t('points.progress')} />
        {!isCapped && (
          <AppText variant="secondary" color="textMutedInverse">
            {t('points.toNextCard', { points: missingPoints })}
          </AppText>
        )}
        {maxGiftCards !== null && (
          <AppText variant="secondary" color="textMutedInverse">
            {formatCardLimit(maxGiftCards)}
          </AppText>
        )}
      </View>
      {cardsDue > 0 && (
        <GiftCardPanel
          title={t('points.cardCount', { count: cardsDue })}
          body={t('points.collectAtExit')}
        />
      )}
      {cardsDue === 0 && !isCapped && (
        <GiftCardPanel
          icon="gift-outline"
          title={t('points.noCardsYet')}
          body={t('points.cardRate', { points: apiRules.points.perCard })}
        />
      )}
    </HeaderCard>
  );
}

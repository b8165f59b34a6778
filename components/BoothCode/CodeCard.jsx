import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccountQuery } from '../../hooks/account';
import { useFullBrightness, useSleepPrevention } from '../../hooks/display';
import useIsShortDisplay from '../../hooks/useIsShortDisplay';
import { formatDate, joinDetails } from '../../utils/formatting';
import { AppText, HeaderCard, QrCode } from '../common';

export default function CodeCard({ boothCode }) {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const { boothNo, code, fair, validOn } = boothCode;
  // Wrapped titles would push the code out of view.
  const lineCount = useIsShortDisplay() ? 1 : 2;
  useFullBrightness();
  useSleepPrevention();

  return (
    <HeaderCard>
      <View className="gap-0.5 pb-4 pr-20">
        <AppText variant="cardTitle" color="surface" numberOfLines={lineCount}>
          {account?.company?.name}
        </AppText>
        <AppText color="textMutedInverse" numberOfLines={lineCount}>
          {joinDetails(t('common.booth', { boothNo }), fair.title)}
        </AppText>
      </View>
      <View className="overflow-hidden rounded-card bg-surface pb-4">
        <QrCode value={code} label={t('boothCode.qrLabel')} />
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t('boothCode.validToday', { date: formatDate(validOn, 'monthDay') })}
        </AppText>
      </View>
    </HeaderCard>
  );
}

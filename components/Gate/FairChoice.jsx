import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHours, joinDetails } from '../../utils/formatting';
import { formatStaffFairTitle } from '../../utils/gateTexts';
import { AppText, Card, HeaderCard, Icon, SeriesBadge } from '../common';

export default function FairChoice({ fairs, onChoose }) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderCard className="gap-2">
        <AppText
          role="heading"
          variant="cardTitle"
          color="surface"
          className="pr-20"
        >
          {t('staffFair.chooseTitle')}
        </AppText>
        <AppText color="textMutedInverse" className="pr-16">
          {t('staffFair.chooseBody')}
        </AppText>
      </HeaderCard>
      {fairs.map(fair => (
        <Card
          key={fair.id}
          className="flex-row items-center gap-3"
          onPress={() => onChoose(fair.id)}
        >
          <View className="flex-1 items-start gap-1">
            <SeriesBadge series={fair.series} />
            <AppText variant="rowTitle">{formatStaffFairTitle(fair)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(formatHours(fair), fair.venueName)}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Card>
      ))}
    </>
  );
}

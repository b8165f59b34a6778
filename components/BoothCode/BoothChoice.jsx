import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHours, joinDetails } from '../../utils/formatting';
import {
  AppText,
  Card,
  Icon,
  ScrollContent,
  SectionTitle,
  SeriesBadge,
} from '../common';

export default function BoothChoice({ boothCodes, onChoose }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <SectionTitle>{t('boothCode.chooseFairTitle')}</SectionTitle>
      <AppText color="textMuted">{t('boothCode.chooseFairBody')}</AppText>
      {boothCodes.map(({ fair, boothNo }) => (
        <Card
          key={fair.id}
          className="flex-row items-center gap-3"
          onPress={() => onChoose(fair.id)}
        >
          <View className="flex-1 items-start gap-1">
            <SeriesBadge series={fair.series} />
            <AppText variant="rowTitle">{fair.title}</AppText>
            <AppText variant="bodyStrong" color="accentText">
              {t('common.booth', { boothNo })}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(fair.venueName, formatHours(fair))}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Card>
      ))}
    </ScrollContent>
  );
}

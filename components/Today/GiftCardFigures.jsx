import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card } from '../common';
import Figure from './Figure';

export default function GiftCardFigures({ summary }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <AppText role="heading" variant="rowTitle">
        {t('today.giftCards')}
      </AppText>
      <View className="flex-row gap-2">
        <Figure label={t('today.cardsGiven')} value={summary.cardsGiven} />
        <Figure label={t('today.cardsPending')} value={summary.cardsPending} />
        <Figure
          label={t('today.cardsDueInside')}
          value={summary.cardsDueInside}
        />
      </View>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Card,
  HeaderCard,
  Icon,
  Screen,
  ScrollContent,
  StackHeader,
} from '../components/common';

const ICON_BY_TOPIC = {
  companies: 'business-outline',
  hidden: 'eye-off-outline',
  reception: 'scan-outline',
  organizer: 'shield-checkmark-outline',
  phone: 'phone-portrait-outline',
  deletion: 'trash-outline',
};

export default function DataUseScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('dataUse.title')} />}>
      <ScrollContent>
        <HeaderCard className="gap-2">
          <AppText variant="cardTitle" color="surface" className="pr-20">
            {t('dataUse.headline')}
          </AppText>
          <AppText color="textMutedInverse">{t('dataUse.lead')}</AppText>
        </HeaderCard>
        {Object.entries(ICON_BY_TOPIC).map(([topic, icon]) => (
          <Card key={topic} className="gap-2">
            <View className="flex-row items-center gap-3">
              <View className="h-9 w-9 items-center justify-center rounded-full bg-accentContainer">
                <Icon name={icon} color="accentText" />
              </View>
              <AppText role="heading" variant="rowTitle" className="flex-1">
                {t(`dataUse.${topic}.title`)}
              </AppText>
            </View>
            <AppText color="textMuted">{t(`dataUse.${topic}.body`)}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

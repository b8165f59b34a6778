import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useIsShortDisplay from '../../hooks/useIsShortDisplay';
import { AppText, HeaderCard } from '../common';

export default function BrandCard() {
  const { t } = useTranslation();
  const isTall = !useIsShortDisplay();

  return (
    <HeaderCard
      className={`mt-2 justify-between gap-8 ${isTall ? 'min-h-80' : 'min-h-40'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="h-7 w-7 rounded-full border-[6px] border-accent" />
        <AppText variant="cardTitle" color="surface">
          Meguri
        </AppText>
      </View>
      <View className="gap-2">
        <AppText variant={isTall ? 'tabTitle' : 'rowTitle'} color="surface">
          {t('signIn.headline')}
        </AppText>
        <AppText
          variant={isTall ? 'body' : 'secondary'}
          color="textMutedInverse"
        >
          {t('signIn.tagline')}
        </AppText>
      </View>
    </HeaderCard>
  );
}

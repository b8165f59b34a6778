import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton, AppText, HeaderCard } from '../common';

export default function ProfilePromptCard({ onSetUp }) {
  const { t } = useTranslation();
  return (
    <HeaderCard className="gap-4">
      <View className="gap-1 pr-20">
        <AppText variant="cardTitle" color="surface">
          {t('myPage.noProfileTitle')}
        </AppText>
        <AppText color="textMutedInverse">{t('myPage.noProfileBody')}</AppText>
      </View>
      <AppButton
        variant="accent"
        label={t('myPage.setUpProfile')}
        onPress={onSetUp}
      />
    </HeaderCard>
  );
}

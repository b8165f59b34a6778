import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, HeaderCard } from '../common';

export default function StaffCard({ account: { role, displayName, email } }) {
  const { t } = useTranslation();
  return (
    <HeaderCard className="gap-1">
      <View className="mb-2 items-start pr-20">
        <Badge tone="accent" label={t(`staffAccount.roles.${role}`)} />
      </View>
      <AppText variant="cardTitle" color="surface" className="pr-16">
        {displayName || t('staffAccount.signedIn')}
      </AppText>
      <AppText color="textMutedInverse">{email}</AppText>
    </HeaderCard>
  );
}

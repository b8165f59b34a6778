import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReplaceLogoMutation } from '../../hooks/account';
import { joinDetails } from '../../utils/formatting';
import {
  AppText,
  Avatar,
  Card,
  ErrorCallout,
  showToast,
  WriteButton,
} from '../common';

export default function CompanyLogoCard({ company }) {
  const { t } = useTranslation();
  const replaceLogo = useReplaceLogoMutation();

  function chooseLogo() {
    replaceLogo.mutate(undefined, {
      onSuccess: savedCompany => {
        if (savedCompany) showToast('success', t('staffAccount.logoSaved'));
      },
    });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar {...company} size={64} />
        <View className="flex-1">
          <AppText variant="rowTitle">{company.name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              t(`industries.${company.industry}`),
              t(`prefectures.${company.prefecture}`),
            )}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary" color="textMuted">
        {t('staffAccount.logoHint')}
      </AppText>
      <ErrorCallout error={replaceLogo.error} />
      <WriteButton
        variant="outline"
        icon="image-outline"
        label={t(
          company.logoUrl ? 'staffAccount.changeLogo' : 'staffAccount.addLogo',
        )}
        loading={replaceLogo.isPending}
        onPress={chooseLogo}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/formatting';
import { AppText } from '../common';

export default function CompanyFacts({ company, boothNo }) {
  const { t } = useTranslation();
  const facts = [
    { label: t('companyDetail.booth'), value: boothNo },
    {
      label: t('companyDetail.headOffice'),
      value: t(`prefectures.${company.prefecture}`),
    },
    {
      label: t('companyDetail.employees'),
      value: t('companyDetail.employeeCount', {
        employees: formatNumber(company.employees),
      }),
    },
  ].filter(({ value }) => value);

  return (
    <View className="flex-row flex-wrap justify-around gap-3 rounded-input bg-background p-3">
      {facts.map(({ label, value }) => (
        <View key={label} accessible className="shrink items-center">
          <AppText variant="rowTitle">{value}</AppText>
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { countIndustries } from '../../utils/exhibitorSearch';
import { OptionSheet } from '../common';

const ALL_INDUSTRIES = 'all';

/** Offers the industries found in `exhibits`. A null `industry` means all. */
export default function IndustrySheet({
  exhibits,
  industry,
  onChange,
  onDismiss,
}) {
  const { t } = useTranslation();
  const options = [
    {
      value: ALL_INDUSTRIES,
      label: t('companies.allIndustries'),
      description: t('companies.companyCount', { count: exhibits.length }),
    },
    ...countIndustries(exhibits).map(({ industry: value, count }) => ({
      value,
      label: t(`industries.${value}`),
      description: t('companies.companyCount', { count }),
    })),
  ];

  return (
    <OptionSheet
      title={t('companies.industry')}
      options={options}
      value={industry ?? ALL_INDUSTRIES}
      onChange={value => onChange(value === ALL_INDUSTRIES ? null : value)}
      onDismiss={onDismiss}
    />
  );
}

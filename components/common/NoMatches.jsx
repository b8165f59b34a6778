import { useTranslation } from 'react-i18next';
import StatusView from './StatusView';

export default function NoMatches({ onClear }) {
  const { t } = useTranslation();
  return (
    <StatusView
      icon="search-outline"
      title={t('common.noMatchesTitle')}
      body={t('common.noMatchesBody')}
      action={{
        label: t('common.clearFilters'),
        variant: 'outline',
        onPress: onClear,
      }}
    />
  );
}

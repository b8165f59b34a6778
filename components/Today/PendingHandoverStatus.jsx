import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import { Callout, ErrorCallout, Skeleton } from '../common';

/** Stands in for the list of pending handovers while it has no rows. */
export default function PendingHandoverStatus({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data) {
    return (
      <Callout
        tone="success"
        icon="checkmark-circle"
        text={t('today.noPending')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Callout icon="cloud-offline-outline" text={t('common.offlineBody')} />
    );
  }
  if (query.error) return <ErrorCallout error={query.error} />;
  return <Skeleton rowCount={1} />;
}

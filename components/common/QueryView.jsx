import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import { probeServer } from '../../services/connectivity';
import { formatError } from '../../utils/formatting';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';
import StatusView from './StatusView';

/**
 * Calls `children` with the query's data, cached or fresh. Without data it shows
 * the offline state, the error or `skeleton`.
 */
export default function QueryView({
  query,
  skeleton = <Skeleton />,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = query;

  if (data !== undefined) return children(data);
  if (isOnline && (isFetching || !error)) return skeleton;

  const status = isOnline
    ? {
        icon: 'alert-outline',
        title: t('common.loadFailedTitle'),
        body: formatError(error),
      }
    : {
        icon: 'cloud-offline-outline',
        title: t('common.offlineTitle'),
        body: t('common.offlineBody'),
      };
  const onPress = isOnline ? refetch : probeServer;

  return (
    <ScrollContent>
      <StatusView {...status} action={{ label: t('common.retry'), onPress }} />
    </ScrollContent>
  );
}

import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import { probeServer } from '../../services/connectivity';
import { ScrollContent, StatusView } from '../common';

export default function ExpiredCode({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <StatusView
        icon="time-outline"
        title={t('boothCode.expiredTitle')}
        body={t(
          isOnline ? 'boothCode.expiredOnline' : 'boothCode.expiredOffline',
        )}
        action={{
          label: t('common.retry'),
          onPress: isOnline ? onRetry : probeServer,
        }}
      />
    </ScrollContent>
  );
}

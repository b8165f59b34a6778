import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { palette } from '../../constants/theme';
import useIsOnline from '../../hooks/useIsOnline';
import { formatError } from '../../utils/formatting';
import { AppButton } from '../common';
import ScanMessage from './ScanMessage';

/** Says what the scanner is doing, or why the latest scan failed. */
export default function ScanStatus({ isChecking, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <ScanMessage
        icon="cloud-offline-outline"
        title={t('boothScanner.offlineTitle')}
        body={t('boothScanner.offlineBody')}
      />
    );
  }
  if (error) {
    return (
      // The key remounts the card, so that it animates for each failed scan.
      <ScanMessage
        key="error"
        isError
        icon="alert-circle"
        title={formatError(error)}
        body={t('boothScanner.scanAgain')}
      >
        {error.isTransient && (
          <AppButton
            label={t('common.retry')}
            variant="outline"
            onPress={onRetry}
          />
        )}
      </ScanMessage>
    );
  }
  const spinner = (
    <ActivityIndicator aria-hidden size={32} color={palette.accent} />
  );
  return (
    <ScanMessage
      icon="qr-code-outline"
      leading={isChecking ? spinner : null}
      title={t(isChecking ? 'boothScanner.checking' : 'boothScanner.hintTitle')}
      body={t('boothScanner.hintBody')}
    />
  );
}

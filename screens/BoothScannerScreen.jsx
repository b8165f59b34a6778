import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InterviewSheet, ScanStatus } from '../components/BoothScanner';
import { showToast, StackHeader } from '../components/common';
import { ScannerFrame, Viewfinder } from '../components/Scanner';
import useAdapters from '../hooks/useAdapters';
import useBoothScan from '../hooks/useBoothScan';
import useIsOnline from '../hooks/useIsOnline';
import routes from '../navigation/routes';

export default function BoothScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();

  function openChat({ threadId, pointsAdded, alreadyInterviewed }) {
    if (alreadyInterviewed) {
      haptics.playFeedback('warning');
      showToast('info', t('boothScanner.alreadyInterviewed'));
    } else {
      haptics.playFeedback('success');
      showToast('success', t('common.pointsAdded', { points: pointsAdded }));
    }
    navigation.navigate(routes.chat, { threadId });
  }

  const scan = useBoothScan({ onRecorded: openChat });

  return (
    <ScannerFrame
      renderHeader={({ dark, torchButton }) => (
        <StackHeader
          modal
          dark={dark}
          title={t('boothScanner.title')}
          action={torchButton}
        />
      )}
      deniedText={t('boothScanner.cameraDenied')}
      offlineText={t('boothScanner.offlineBanner')}
      isPaused={!isOnline || scan.isChecking || Boolean(scan.preview)}
      onScan={scan.scanCode}
    >
      {scan.preview ? (
        <>
          <View className="h-1/5">
            <Viewfinder accent />
          </View>
          <InterviewSheet
            preview={scan.preview}
            mutation={scan.recordMutation}
            onConfirm={scan.confirmScan}
            onDismiss={scan.cancelScan}
          />
        </>
      ) : (
        <>
          <Viewfinder accent={isOnline} />
          <ScanStatus
            isChecking={scan.isChecking}
            error={scan.error}
            onRetry={scan.retryScan}
          />
        </>
      )}
    </ScannerFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAdapters from '../../hooks/useAdapters';
import useHandover from '../../hooks/useHandover';
import useIsOnline from '../../hooks/useIsOnline';
import { formatExitTime, formatVisitorName } from '../../utils/gateTexts';
import {
  AppButton,
  Badge,
  Callout,
  ErrorCallout,
  Sheet,
  showToast,
  WriteButton,
} from '../common';
import ExitPoints from './ExitPoints';
import HandoverPanel from './HandoverPanel';
import VisitorName from './VisitorName';

/**
 * The cards of an exited `visitor`. `scan` is the exit if this desk has just
 * made it. While cards are due, only a button closes the sheet.
 */
export default function HandoverSheet({
  visitor: exitedVisitor,
  scan,
  onClose,
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  const { visitor, status, isUnverified, isBusy, error, handOver, undo } =
    useHandover(exitedVisitor);
  const { exitScanId, cardsDue } = exitedVisitor;
  const name = formatVisitorName(visitor);
  const isDue = status === 'due';
  const isOpenExit = isDue || status === 'noCards';

  function submitHandover() {
    handOver.mutate(exitScanId, {
      onSuccess: () => {
        haptics.playFeedback('success');
        showToast('success', t('handover.done', { name, count: cardsDue }));
        onClose();
      },
      onError: () => haptics.playFeedback('error'),
    });
  }

  function submitUndo() {
    undo.mutate(exitScanId, {
      onSuccess: () => {
        showToast('info', t('undoScan.exit.done', { name }));
        onClose();
      },
    });
  }

  const footer = (
    <>
      {isOpenExit && <ErrorCallout error={error} />}
      {isDue ? (
        <WriteButton
          icon="checkmark"
          label={t('handover.confirm')}
          loading={isBusy}
          onPress={submitHandover}
        />
      ) : (
        <AppButton
          label={t('common.done')}
          disabled={isBusy}
          onPress={onClose}
        />
      )}
      <View className="flex-row flex-wrap">
        {scan && isOpenExit && (
          <AppButton
            variant="text"
            label={t('undoScan.exit.confirm')}
            disabled={isBusy || !isOnline}
            className="grow"
            onPress={submitUndo}
          />
        )}
        {isDue && (
          <AppButton
            variant="text"
            label={t('handover.later')}
            disabled={isBusy}
            className="grow"
            onPress={onClose}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet
      label={t('handover.sheetLabel')}
      footer={footer}
      onDismiss={isDue || isBusy ? undefined : onClose}
    >
      <VisitorName
        visitor={visitor}
        trailing={
          status !== 'undone' && <Badge label={formatExitTime(visitor)} />
        }
      />
      {!scan && isDue && (
        <Callout
          tone="warning"
          icon="warning"
          text={t(
            isOnline && !isUnverified
              ? 'errors.already_exited'
              : 'handover.unverified',
          )}
        />
      )}
      <HandoverPanel status={status} visitor={visitor} />
      {scan && isOpenExit && <ExitPoints scan={scan} />}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useUndoScanMutation } from '../../hooks/gate';
import { formatVisitorName } from '../../utils/gateTexts';
import { ConfirmSheet, showToast } from '../common';

export default function UndoScanSheet({
  scanId,
  mode,
  visitor,
  onUndone,
  onDismiss,
}) {
  const { t } = useTranslation();
  const undo = useUndoScanMutation();
  const name = formatVisitorName(visitor);

  function handleSuccess() {
    showToast('info', t(`undoScan.${mode}.done`, { name }));
    onUndone?.();
    onDismiss();
  }

  return (
    <ConfirmSheet
      destructive
      title={t(`undoScan.${mode}.title`)}
      body={t(`undoScan.${mode}.body`, { name })}
      confirmLabel={t(`undoScan.${mode}.confirm`)}
      mutation={undo}
      onConfirm={() => undo.mutate(scanId, { onSuccess: handleSuccess })}
      onDismiss={onDismiss}
    />
  );
}

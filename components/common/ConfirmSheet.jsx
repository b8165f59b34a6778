import { useTranslation } from 'react-i18next';
import AppButton from './AppButton';
import AppText from './AppText';
import ErrorCallout from './ErrorCallout';
import Sheet from './Sheet';
import WriteButton from './WriteButton';

/** Confirms an action. With `mutation`, it shows progress, errors and offline. */
export default function ConfirmSheet({
  title,
  label,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  mutation,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const ConfirmButton = mutation ? WriteButton : AppButton;
  const isPending = mutation?.isPending ?? false;

  function dismiss() {
    if (isPending) return;
    mutation?.reset();
    onDismiss();
  }

  const footer = (
    <>
      <ErrorCallout error={mutation?.error} />
      <ConfirmButton
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={isPending}
        className="mt-1"
        onPress={onConfirm}
      />
      <AppButton
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        onPress={dismiss}
      />
    </>
  );

  return (
    <Sheet title={title} label={label} footer={footer} onDismiss={dismiss}>
      {body && <AppText color="textMuted">{body}</AppText>}
      {children}
    </Sheet>
  );
}

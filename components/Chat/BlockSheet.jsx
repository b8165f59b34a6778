import { useTranslation } from 'react-i18next';
import {
  useBlockThreadMutation,
  useUnblockThreadMutation,
} from '../../hooks/threads';
import { ConfirmSheet, showToast } from '../common';

/** `action` is `block` or `unblock`. */
export default function BlockSheet({ thread, action, onDismiss }) {
  const { t } = useTranslation();
  const blockMutation = useBlockThreadMutation();
  const unblockMutation = useUnblockThreadMutation();
  const mutation = action === 'block' ? blockMutation : unblockMutation;

  function handleSuccess() {
    showToast('success', t(`chat.${action}.done`));
    onDismiss();
  }

  return (
    <ConfirmSheet
      destructive={action === 'block'}
      title={t(`chat.${action}.title`)}
      body={t(`chat.${action}.body`, { name: thread.company.name })}
      confirmLabel={t(`chat.${action}.label`)}
      mutation={mutation}
      onConfirm={() => mutation.mutate(thread.id, { onSuccess: handleSuccess })}
      onDismiss={onDismiss}
    />
  );
}

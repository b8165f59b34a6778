import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../hooks/account';
import { formatNumber } from '../../utils/formatting';
import { ConfirmSheet, Footer, showToast, WriteButton } from '../common';

export default function DeleteAccountFooter({ balance }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccountMutation();

  // Success unmounts this screen, after which the callbacks of `mutate` never run.
  function confirmDeletion() {
    deleteAccount.mutateAsync().then(
      () => showToast('success', t('deleteAccount.done')),
      // The sheet shows the error.
      () => {},
    );
  }

  return (
    <>
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('deleteAccount.confirmTitle')}
          body={t('deleteAccount.confirmBody', {
            points: formatNumber(balance),
          })}
          confirmLabel={t('deleteAccount.confirm')}
          mutation={deleteAccount}
          onConfirm={confirmDeletion}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <Footer>
        <WriteButton
          variant="danger"
          label={t('deleteAccount.title')}
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
    </>
  );
}

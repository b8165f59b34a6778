import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelReservationMutation } from '../../hooks/reservations';
import { ConfirmSheet, showToast, WriteButton } from '../common';

export default function CancelReservationButton({ ticket }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useCancelReservationMutation({
    onSuccess: () => showToast('success', t('fairDetail.cancelDone')),
    // The refetch after a refusal removes this button, and its sheet with it.
    onError(error) {
      if (error.code === 'not_cancellable') {
        setIsConfirming(false);
        showToast('error', t('errors.not_cancellable'));
      }
    },
  });

  return (
    <>
      <WriteButton
        variant="dangerText"
        label={t('fairDetail.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('fairDetail.cancelTitle')}
          body={t('fairDetail.cancelBody', { title: ticket.fair.title })}
          confirmLabel={t('fairDetail.cancelConfirm')}
          cancelLabel={t('fairDetail.keep')}
          mutation={mutation}
          onConfirm={() => mutation.mutate(ticket)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSignOutMutation } from '../../hooks/account';
import {
  selectHasDraft,
  selectQueuedMessages,
} from '../../redux/messageQueueSlice';
import { Callout, ConfirmSheet } from '../common';

export default function SignOutSheet({ email, onDismiss }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const unsentCount = useSelector(selectQueuedMessages).length;
  const hasDraft = useSelector(selectHasDraft);

  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      body={t('account.signOutBody', { email })}
      confirmLabel={t('account.signOut')}
      destructive={unsentCount > 0}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onDismiss={onDismiss}
    >
      {unsentCount > 0 && (
        <Callout
          tone="warning"
          icon="warning"
          text={t('account.unsentWarning', { count: unsentCount })}
        />
      )}
      {hasDraft && (
        <Callout
          tone="warning"
          icon="create"
          text={t('account.draftWarning')}
        />
      )}
    </ConfirmSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';
import SignOutSheet from './SignOutSheet';

export default function SignOutRow({ email }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SignOutSheet email={email} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}

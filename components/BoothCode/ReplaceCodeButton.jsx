import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceBoothCodeMutation } from '../../hooks/boothCodes';
import { ConfirmSheet, IconButton, showToast } from '../common';

export default function ReplaceCodeButton({ exhibitId }) {
  const { t } = useTranslation();
  const replaceCode = useReplaceBoothCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReplacement() {
    replaceCode.mutate(exhibitId, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast('success', t('boothCode.replaced'));
      },
    });
  }

  return (
    <>
      <IconButton
        icon="key-outline"
        label={t('boothCode.replace')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('boothCode.replaceTitle')}
          body={t('boothCode.replaceBody')}
          confirmLabel={t('boothCode.replaceConfirm')}
          mutation={replaceCode}
          onConfirm={confirmReplacement}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

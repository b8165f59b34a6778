import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportCandidatesMutation } from '../../hooks/candidates';
import { Callout, ConfirmSheet, IconButton } from '../common';

export default function ExportButton({ candidateCount }) {
  const { t } = useTranslation();
  const exportCandidates = useExportCandidatesMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('candidateExport.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('candidateExport.title')}
          body={t('candidateExport.body', { count: candidateCount })}
          confirmLabel={t('candidateExport.confirm')}
          mutation={exportCandidates}
          onConfirm={() =>
            exportCandidates.mutate(undefined, { onSuccess: closeSheet })
          }
          onDismiss={closeSheet}
        >
          <Callout
            tone="warning"
            icon="shield-checkmark-outline"
            text={t('candidateExport.privacy')}
          />
        </ConfirmSheet>
      )}
    </>
  );
}

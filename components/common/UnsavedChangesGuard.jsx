import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

/** Asks before the screen is left, by any gesture, while `hasChanges`. */
export default function UnsavedChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

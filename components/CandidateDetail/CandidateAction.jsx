import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import routes from '../../navigation/routes';
import {
  AppButton,
  Callout,
  ErrorCallout,
  showToast,
  WriteButton,
} from '../common';

/** The main action: resolve or save the note's `draft`, or else open the chat. */
export default function CandidateAction({ thread, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function confirmSave() {
    Keyboard.dismiss();
    showToast('success', t('candidates.noteSaved'));
  }

  if (draft.conflictingNote) {
    return (
      <>
        <Callout tone="warning" icon="people" text={t('errors.note_changed')} />
        <AppButton
          label={t('candidates.keepBothNotes')}
          onPress={draft.keepBothNotes}
        />
      </>
    );
  }
  if (draft.hasChanges) {
    return (
      <>
        <ErrorCallout error={draft.error} />
        <WriteButton
          label={t('candidates.saveNote')}
          loading={draft.isSaving}
          disabledReason={draft.isTooLong && t('candidates.shortenNote')}
          onPress={() => draft.saveNote(confirmSave)}
        />
      </>
    );
  }
  return (
    <AppButton
      icon="chatbubble-ellipses-outline"
      label={
        thread.unreadCount > 0
          ? t('candidates.openUnreadChat', { unreadCount: thread.unreadCount })
          : t('candidates.openChat')
      }
      onPress={() =>
        navigation.navigate(routes.chat, { threadId: thread.id }, { pop: true })
      }
    />
  );
}

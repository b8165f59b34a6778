import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { MAX_NOTE_LENGTH } from '../../utils/candidateNotes';
import { AppText, TextField } from '../common';

/** `draft` is the result of `useNoteDraft`. */
export default function NoteField({ draft }) {
  const { t } = useTranslation();
  const { text, length, isTooLong, conflictingNote, changeText } = draft;
  const lengths = { length, maxLength: MAX_NOTE_LENGTH };
  useAnnouncement(conflictingNote && t('errors.note_changed'));

  return (
    <>
      <TextField
        multiline
        label={t('candidates.note')}
        placeholder={t('candidates.notePlaceholder')}
        hint={t('common.characterCount', lengths)}
        error={isTooLong && t('candidates.noteTooLong', lengths)}
        value={text}
        onChangeText={changeText}
      />
      {conflictingNote && (
        <View className="gap-1 rounded-input bg-warningContainer p-3">
          <AppText variant="secondaryStrong" color="warning">
            {t('candidates.colleagueNote')}
          </AppText>
          <AppText selectable>{conflictingNote}</AppText>
        </View>
      )}
    </>
  );
}

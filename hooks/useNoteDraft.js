import { useState } from 'react';
import {
  hasNoteConflict,
  MAX_NOTE_LENGTH,
  mergeNotes,
} from '../utils/candidateNotes';
import { countCodePoints } from '../utils/text';
import { useUpdateCandidateMutation } from './candidates';

/** Edits a candidate's note. Without unsaved edits, it follows the saved one. */
export default function useNoteDraft({ threadId, note: savedNote, thread }) {
  const mutation = useUpdateCandidateMutation(threadId);
  const [draft, setDraft] = useState(null);

  // Deleting an account erases the company's notes, and refuses new ones.
  if (draft && (draft.text === savedNote || thread.closed)) setDraft(null);

  const text = draft?.text ?? savedNote;
  const hasChanges = draft !== null;
  const hasConflict = hasChanges && hasNoteConflict(draft, savedNote);
  const length = countCodePoints(text);

  function changeText(newText) {
    if (mutation.isError) mutation.reset();
    setDraft({
      ...draft,
      text: newText,
      baseNote: hasConflict ? draft.baseNote : savedNote,
    });
  }

  function keepBothNotes() {
    mutation.reset();
    setDraft({ text: mergeNotes(draft, savedNote), baseNote: savedNote });
  }

  function saveNote(onSuccess) {
    setDraft({ ...draft, sentNote: text });
    mutation.mutate({ note: text, previousNote: savedNote }, { onSuccess });
  }

  return {
    text,
    length,
    hasChanges,
    isTooLong: length > MAX_NOTE_LENGTH,
    conflictingNote: hasConflict ? savedNote : null,
    isSaving: mutation.isPending,
    error: hasConflict ? null : mutation.error,
    changeText,
    keepBothNotes,
    saveNote,
  };
}

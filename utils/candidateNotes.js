import apiRules from '../constants/apiRules.json';

// A draft is `{ text, baseNote, sentNote? }`. `baseNote` is the saved note that
// the edit started from, and `sentNote` the text of its latest save request.

export const MAX_NOTE_LENGTH =
  apiRules.requests.CandidateRequest.note.maxLength;

/** True if saving `draft` would erase what someone else put in `savedNote`. */
export function hasNoteConflict({ text, baseNote, sentNote }, savedNote) {
  return (
    ![baseNote, sentNote].includes(savedNote) && !text.startsWith(savedNote)
  );
}

/** Appends `draft` to `savedNote`, without repeating a base that both kept. */
export function mergeNotes({ text, baseNote }, savedNote) {
  const sharesBase = text.startsWith(baseNote) && savedNote.includes(baseNote);
  const addition = sharesBase ? text.slice(baseNote.length) : text;
  return `${savedNote.trimEnd()}\n${addition.trim()}`;
}

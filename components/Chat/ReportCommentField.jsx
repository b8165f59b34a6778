import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common';

/** Holds the text itself, because a sheet's content gets its props late. */
export default function ReportCommentField({ initialText, error, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);

  function handleChange(newText) {
    setText(newText);
    onChange(newText);
  }

  return (
    <TextField
      multiline
      label={t('chat.report.commentLabel')}
      value={text}
      error={error}
      onChangeText={handleChange}
    />
  );
}

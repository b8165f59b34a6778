import { useState } from 'react';
import AppTextInput from './AppTextInput';
import FieldFrame, { getFieldBoxClassName } from './FieldFrame';

/**
 * Never rewrites what is typed, which would break an IME conversion. Avoid
 * `maxLength` for the same reason: validate, and show the limit.
 */
export default function TextField({
  label,
  required,
  error,
  hint,
  className,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const boxClassName = getFieldBoxClassName({
    hasError: Boolean(error),
    isFocused,
  });
  const { multiline } = inputProps;

  return (
    <FieldFrame {...{ label, required, error, hint, className }}>
      <AppTextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={`${boxClassName} ${multiline ? 'py-3' : ''}`}
        style={multiline && { minHeight: 128 }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

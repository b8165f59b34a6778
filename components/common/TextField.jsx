import { useState } from 'react';
import { View } from 'react-native';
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
  trailing,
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
      <View className="flex-row items-center">
        <AppTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 ${boxClassName} ${multiline ? 'py-3' : ''}`}
          style={multiline && { minHeight: 128 }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

import { TextInput } from 'react-native';
import { palette, typeScale } from '../../constants/theme';

// No line height: on iOS it pushes single-line text off centre.
const inputStyle = {
  fontSize: typeScale.input.fontSize,
  color: palette.primary,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

/** A bare TextInput in the app's type and colours. */
export default function AppTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.accent}
      style={[inputStyle, style]}
      {...inputProps}
    />
  );
}

import { Text } from 'react-native';
import { palette, typeScale } from '../../constants/theme';

const MAX_FONT_SCALE = 2;

/**
 * `variant` is a key of `typeScale` and `color` a key of `palette`.
 * `className` is for layout only.
 */
export default function AppText({
  variant = 'body',
  color = 'primary',
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typeScale[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}

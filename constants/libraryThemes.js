import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { palette } from './theme';

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.primary,
    border: palette.divider,
    notification: palette.accent,
  },
};

// Replaces every Material colour that has a purple tint.
export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.primary,
    onPrimary: palette.surface,
    primaryContainer: palette.accentContainer,
    onPrimaryContainer: palette.accentText,
    secondary: palette.textMuted,
    secondaryContainer: palette.neutralContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.info,
    tertiaryContainer: palette.infoContainer,
    onTertiaryContainer: palette.info,
    background: palette.background,
    onBackground: palette.primary,
    surface: palette.surface,
    onSurface: palette.primary,
    surfaceVariant: palette.neutralContainer,
    onSurfaceVariant: palette.textMuted,
    inversePrimary: palette.accent,
    outline: palette.outline,
    outlineVariant: palette.divider,
    error: palette.error,
    errorContainer: palette.errorContainer,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
};

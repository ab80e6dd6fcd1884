import { DefaultTheme as navigationTheme } from '@react-navigation/native';
// Paper's Babel plugin does not map MD3LightTheme, the same theme, and would bundle all of Paper.
import { DefaultTheme as paperTheme } from 'react-native-paper';

import { COLORS } from './tokens.js';

export const PAPER_THEME = {
  ...paperTheme,
  colors: {
    ...paperTheme.colors,
    primary: COLORS.primary,
    primaryContainer: COLORS.primaryTint,
    background: COLORS.background,
    surface: COLORS.surface,
    surfaceVariant: COLORS.divider,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.secondaryText,
    inverseSurface: COLORS.text,
    inverseOnSurface: COLORS.surface,
    inversePrimary: COLORS.illustrationTint,
    outline: COLORS.outline,
    error: COLORS.error,
  },
};

export const NAVIGATION_THEME = {
  ...navigationTheme,
  colors: { ...navigationTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

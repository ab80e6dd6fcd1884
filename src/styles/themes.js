import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';

import { COLORS } from './tokens.js';

export const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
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
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

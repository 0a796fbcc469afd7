import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { palette } from '@/constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.highlight,
    background: palette.page,
    card: palette.sheet,
    text: palette.primary,
    border: palette.control,
    notification: palette.accent,
  },
};

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.accent,
    onPrimary: palette.primary,
    background: palette.page,
    surface: palette.sheet,
    surfaceVariant: palette.control,
    onSurface: palette.primary,
    onSurfaceVariant: palette.secondary,
    outlineVariant: palette.control,
    error: palette.highlight,
    backdrop: palette.scrim,
  },
};

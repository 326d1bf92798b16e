import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import { palette } from './palette';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.greenText,
    primaryContainer: palette.green,
    onPrimaryContainer: palette.ink,
    background: palette.white,
    surface: palette.white,
    onSurface: palette.ink,
    surfaceVariant: palette.faint,
    onSurfaceVariant: palette.secondary,
    outline: palette.outline,
    outlineVariant: palette.rule,
    error: palette.redText,
    backdrop: 'rgba(34, 34, 34, 0.5)',
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.white },
};

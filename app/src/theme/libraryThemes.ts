import { DefaultTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as paperTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { useLook } from './look';
import type { Look } from './look';
import { typeface } from './tokens';

/** Paper's Babel plugin cannot import its dark theme alone, so every colour in use is set here. */
export function paperThemeFor({ scheme, palette, ink, wash, outline }: Look): MD3Theme {
  return {
    ...paperTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: typeface.body } }),
    colors: {
      ...paperTheme.colors,
      primary: ink.accent,
      onPrimary: palette.surface,
      primaryContainer: wash.accent,
      onPrimaryContainer: ink.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.secondary,
      outline,
      outlineVariant: palette.border,
      error: palette.danger,
    },
  };
}

export function useNavigationTheme(): Theme {
  const { scheme, palette, accent } = useLook();
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: accent.text,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.danger,
    },
  };
}

import { useMemo } from 'react';
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';

import { useTheme, type Theme } from './theme';

// Paper's Babel plugin bundles the whole library for an import of `MD3DarkTheme` or of a type.
function buildPaperTheme({ scheme, colors, fonts }: Theme): typeof PaperTheme {
  return {
    ...PaperTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...PaperTheme.colors,
      primary: colors.inverse,
      onPrimary: colors.onInverse,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onTint,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accentText,
      tertiaryContainer: colors.accentSoft,
      onTertiaryContainer: colors.accentText,
      background: colors.canvas,
      onBackground: colors.text,
      surface: colors.canvas,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.textMuted,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.onInverse,
      outline: colors.textMuted,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.panel,
        level2: colors.panel,
        level3: colors.canvas,
        level4: colors.inset,
        level5: colors.inset,
      },
    },
  };
}

export function usePaperTheme(): typeof PaperTheme {
  const theme = useTheme();
  return useMemo(() => buildPaperTheme(theme), [theme]);
}

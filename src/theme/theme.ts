import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { layout, motion, radii, spacing } from './metrics';
import { buildPalette, tints, type ColorScheme } from './palette';
import { fonts, typography } from './typography';

function buildTheme(scheme: ColorScheme) {
  const colors = buildPalette(scheme);
  return { scheme, colors, tints, fonts, typography, spacing, radii, layout, motion };
}

export type Theme = ReturnType<typeof buildTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: buildTheme('light'),
  dark: buildTheme('dark'),
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme) =>
    (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

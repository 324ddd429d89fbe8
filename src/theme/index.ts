export { getPersonTint, roomAppearances, type Appearance, type IconName } from './identity';
export { layout, motion, radii, spacing } from './metrics';
export { tintNames, tints, type ColorName, type ColorScheme, type Tint } from './palette';
export { createStyles, ThemeContext, themes, useTheme, type Theme } from './theme';
export { fonts, typography, type FontWeight, type TextVariant } from './typography';

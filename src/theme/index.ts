export { getPersonTint, roomAppearances, type Appearance, type IconName } from './identity';
export { layout, motion, radii, spacing } from './metrics';
export { tintNames, tints, type ColorName, type Tint } from './palette';
export { createStyles, useTheme } from './theme';
export { typography, type FontWeight, type TextVariant } from './typography';

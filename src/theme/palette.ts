export type ColorScheme = 'light' | 'dark';

export const tints = {
  amber: '#FBD9A8',
  sage: '#CFDDBB',
  coral: '#F8C3AE',
  sky: '#BFDAF0',
  lilac: '#DACCF2',
  rose: '#F6C8DA',
} as const;

export type Tint = keyof typeof tints;

export const tintNames = Object.keys(tints) as Tint[];

export function buildPalette(scheme: ColorScheme) {
  const selectColor = (light: string, dark: string) => (scheme === 'light' ? light : dark);
  return {
    canvas: selectColor('#FFFFFF', '#222221'),
    panel: selectColor('#FAFAF8', '#282827'),
    inset: selectColor('#F4F3F0', '#302F2D'),
    border: selectColor('#E6E4DF', '#3D3C39'),
    text: selectColor('#111110', '#EDECE8'),
    textMuted: selectColor('#63615B', '#ABA9A2'),
    inverse: selectColor('#111110', '#EDECE8'),
    onInverse: selectColor('#FFFFFF', '#111110'),
    accent: '#F2A04B',
    accentText: selectColor('#9A5200', '#F5B36B'),
    accentSoft: selectColor('#FDF1E1', '#3A2F22'),
    success: selectColor('#4F6B3A', '#A5BD8C'),
    successSoft: selectColor('#EEF3E7', '#2C3326'),
    danger: selectColor('#B93C14', '#F08A64'),
    dangerSoft: selectColor('#FDF1EC', '#3B2922'),
    scrim: selectColor('rgba(17, 17, 16, 0.5)', 'rgba(0, 0, 0, 0.62)'),
    shadow: selectColor('rgba(17, 17, 16, 0.08)', 'rgba(0, 0, 0, 0.3)'),
    // The remaining colours are the same in both schemes.
    onTint: '#111110',
    white: '#FFFFFF',
    black: '#000000',
    felt: '#35503F',
    suitRed: '#BE2F1A',
    transparent: 'transparent',
  };
}

export type Palette = ReturnType<typeof buildPalette>;
export type ColorName = keyof Palette;

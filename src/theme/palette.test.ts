import { buildPalette, tints } from './palette';

const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeMinContrast(textColors: string[], backgrounds: string[]): number {
  const ratios = textColors.flatMap((textColor) =>
    backgrounds.map((background) => {
      const luminances = [computeLuminance(textColor), computeLuminance(background)];
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    }),
  );
  return Math.min(...ratios);
}

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const colors = buildPalette(scheme);

  it('keeps every text colour readable on every surface', () => {
    const textColors = [
      colors.text,
      colors.textMuted,
      colors.accentText,
      colors.success,
      colors.danger,
    ];
    const surfaces = [
      colors.canvas,
      colors.panel,
      colors.inset,
      colors.accentSoft,
      colors.successSoft,
      colors.dangerSoft,
    ];

    expect(computeMinContrast(textColors, surfaces)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });

  it('keeps text readable on the accent and the tints', () => {
    const backgrounds = [colors.accent, ...Object.values(tints)];

    expect(computeMinContrast([colors.onTint], backgrounds)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });

  it('keeps text readable on inverse and danger buttons', () => {
    const backgrounds = [colors.inverse, colors.danger];

    expect(computeMinContrast([colors.onInverse], backgrounds)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});

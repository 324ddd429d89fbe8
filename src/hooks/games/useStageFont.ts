import { useWindowDimensions } from 'react-native';

import { layout } from '../../theme';

const REFERENCE_WINDOW = { width: 390, height: 720 };
const MIN_WINDOW_SCALE = 0.78;
const MAX_WINDOW_SCALE = 1.5;
/** The system's font scale enlarges text up to this size, which is over twice the body size. */
const MAX_SCALED_FONT_SIZE = 34;
const MIN_FONT_SIZE = 14;
/** The width of an average bold Lexend letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

export interface StageFontOptions {
  /** The font size on a typical phone. */
  size: number;
  /** The font shrinks until the longest word of this text fits on one line. */
  text: string;
  /** The part of a column's width that the text cannot use. */
  inset?: number;
  columnCount?: number;
}

export function computeStageFontSize(
  { size, text, inset = 64, columnCount = 1 }: StageFontOptions,
  { width, height, fontScale }: { width: number; height: number; fontScale: number },
): number {
  const windowScale = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  const windowSize = size * Math.min(MAX_WINDOW_SCALE, Math.max(MIN_WINDOW_SCALE, windowScale));
  const scaledSize = Math.max(windowSize, Math.min(windowSize * fontScale, MAX_SCALED_FONT_SIZE));
  const lineWidth = Math.min(width, layout.maxContentWidth) / columnCount - inset;
  const maxWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  const fittingSize = lineWidth / (maxWordLength * LETTER_WIDTH_RATIO);
  return Math.round(Math.max(MIN_FONT_SIZE, Math.min(scaledSize, fittingSize)));
}

/** Returns a text style that includes the system's font scale. */
export function useStageFont(options: StageFontOptions) {
  const fontSize = computeStageFontSize(options, useWindowDimensions());
  return { fontSize, lineHeight: Math.round(fontSize * 1.25) };
}

// Hermes has no Intl.Segmenter, so this pattern matches one grapheme cluster: a flag, or a base
// character with its marks, skin tones and tags, repeated across zero-width joiners.
const EXTENDER = String.raw`[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;
const BASE = String.raw`[\p{L}\p{N}\p{S}\u{1F000}-\u{1FAFF}]`;
const GRAPHEME_PATTERN = new RegExp(
  `${FLAG}|${BASE}${EXTENDER}*(?:\u200D${BASE}${EXTENDER}*)*`,
  'u',
);

/** Returns the first letter, digit or emoji of `name` as one whole grapheme. */
export function getInitial(name: string): string {
  const grapheme = GRAPHEME_PATTERN.exec(name)?.[0] ?? '?';
  const upperCased = grapheme.toUpperCase();
  return upperCased.length === grapheme.length ? upperCased : grapheme;
}

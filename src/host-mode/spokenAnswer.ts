/** How recognizers transcribe the letter, the ordinal and the number of each option. */
const OPTION_LABELS = [
  ['a', 'ay', 'eh', 'hey', 'first', '1st', 'one', '1'],
  ['b', 'be', 'bee', 'second', '2nd', 'two', '2'],
  ['c', 'see', 'sea', 'si', 'cee', 'third', '3rd', 'three', '3'],
  ['d', 'dee', 'de', 'fourth', 'forth', '4th', 'last', 'four', '4'],
];

/** The words that may surround a label, as in "I think it's the second one, please". */
const FILLER_WORDS = new Set(
  `i ill id im it its is that thats the my an of and or think guess say go going with choose pick
   take answer option letter number choice final please maybe definitely probably um uh er hmm ok
   okay oh so well no wait`.split(/\s+/),
);

const MIN_KEYWORD_LENGTH = 3;

/**
 * Returns the index of the option that `transcript` names, or null if it names none.
 * An option's own words outrank a label, so "a cheetah" is not option A.
 */
export function matchSpokenAnswer(transcript: string, options: readonly string[]): number | null {
  const words = splitWords(transcript);
  return matchOptionWords(words, options) ?? matchLabel(words, options.length);
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '');
}

function removePluralEnding(word: string): string {
  return word.replace(/s$/, '');
}

/** The option mentioned last wins, because people correct themselves: "Mars, no, Venus". */
function matchOptionWords(words: string[], options: readonly string[]): number | null {
  const keywordsByOption = options.map((option) => {
    const optionWords = splitWords(option);
    return [optionWords.join(''), ...optionWords]
      .filter((word) => word.length >= MIN_KEYWORD_LENGTH && !FILLER_WORDS.has(word))
      .map(removePluralEnding);
  });
  // A pair of words is tried too, because "clownfish" is often transcribed as "clown fish".
  const candidates = words.flatMap((word, index) => [word, (words[index - 1] ?? '') + word]);
  for (const candidate of candidates.map(removePluralEnding).reverse()) {
    const optionIndexes = keywordsByOption.flatMap((keywords, index) =>
      keywords.includes(candidate) ? [index] : [],
    );
    if (optionIndexes.length === 1) return optionIndexes[0] ?? null;
  }
  return null;
}

/** A label counts only among filler words, so "let me see" is not option C. */
function matchLabel(words: string[], optionCount: number): number | null {
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word));
  const [label, ...otherWords] = significantWords;
  if (label === undefined || otherWords.some((word) => word !== 'one' && word !== label)) {
    return null;
  }
  const optionIndex = OPTION_LABELS.slice(0, optionCount).findIndex((labels) =>
    labels.includes(label),
  );
  return optionIndex === -1 ? null : optionIndex;
}

import { foldText } from '../../utils/foldText';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

const LEADING_WORD_COUNT = 6;
const MAX_WORD_COUNT = 40;
const SEPARATORS = /([^\p{L}\p{N}\p{M}]+)/u;

/** Returns the part of `text` around the first word that starts with a word of `searchText`. */
export function buildSnippet(text: string, searchText: string): SnippetPart[] {
  const searchWords = foldText(searchText)
    .split(SEPARATORS)
    .filter((word, index) => word !== '' && index % 2 === 0);
  // Words have even indexes, and the separators between them odd ones.
  const parts = text
    .replace(/\s+/g, ' ')
    .split(SEPARATORS)
    .map((part) => ({
      text: part,
      isMatch: searchWords.some((word) => foldText(part).startsWith(word)),
    }));
  const startIndex = Math.max(0, parts.findIndex((part) => part.isMatch) - 2 * LEADING_WORD_COUNT);
  const snippet = parts.slice(startIndex, startIndex + 2 * MAX_WORD_COUNT);
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...snippet] : snippet;
}

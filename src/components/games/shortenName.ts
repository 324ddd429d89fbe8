const MAX_NAME_LENGTH = 20;
const TRUNCATED_WORD_LENGTH = 12;

/** Fits a name into a sentence or a button: a long name becomes its first word and an initial. */
export function shortenName(name: string): string {
  if ([...name].length <= MAX_NAME_LENGTH) return name;
  const [firstWord = [], secondWord = []] = name.split(' ').map((word) => [...word]);
  if (firstWord.length > MAX_NAME_LENGTH) {
    return `${firstWord.slice(0, TRUNCATED_WORD_LENGTH).join('')}…`;
  }
  return [firstWord.join(''), ...secondWord.slice(0, 1)].join(' ');
}

const MAX_NAME_LENGTH = 20;
const TRUNCATED_WORD_LENGTH = 12;

/** Fits a name into a sentence or a button: a long name becomes its first word. */
export function shortenName(name: string): string {
  if ([...name].length <= MAX_NAME_LENGTH) return name;
  const [firstWord = ''] = name.split(' ');
  const characters = [...firstWord];
  if (characters.length <= MAX_NAME_LENGTH) return firstWord;
  return `${characters.slice(0, TRUNCATED_WORD_LENGTH).join('')}…`;
}

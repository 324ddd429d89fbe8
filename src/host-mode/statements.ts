/** The two truths, and then the lie. */
export const EMPTY_STATEMENTS = ['', '', ''];

/** Returns the index of the first statement that repeats an earlier one, or -1. */
export function findDuplicateIndex(statements: string[]): number {
  const texts = statements.map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase());
  return texts.findIndex((text, index) => text !== '' && texts.indexOf(text) < index);
}

export function areStatementsValid(statements: string[]): boolean {
  return statements.every((text) => text.trim() !== '') && findDuplicateIndex(statements) === -1;
}

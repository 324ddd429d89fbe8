import { foldText } from '../../utils/foldText';

export interface MentionQuery {
  /** The indexes of the "@" and of the caret. */
  start: number;
  end: number;
  text: string;
}

const MAX_SUGGESTION_COUNT = 10;

/** Returns the mention that is being typed before `caretIndex`, if any. */
export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const end = Math.min(caretIndex, text.length);
  const typedName = /(?:^|\s)@([^\n@]{0,40})$/.exec(text.slice(0, end))?.[1];
  return typedName === undefined
    ? null
    : { start: end - typedName.length - 1, end, text: typedName };
}

export function suggestMentions<Person extends { displayName: string }>(
  people: Person[],
  query: MentionQuery,
): Person[] {
  const prefix = ` ${foldText(query.text)}`;
  return people
    .filter(({ displayName }) => ` ${foldText(displayName)}`.includes(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function insertMention(text: string, query: MentionQuery, name: string): string {
  return `${text.slice(0, query.start)}@${name} ${text.slice(query.end).replace(/^ /, '')}`;
}

import { i18n } from '../i18n';

/** Joins `names` as "Ann", "Ann and Bo" or "Ann, Bo and 2 others". */
export function formatNames(names: string[]): string {
  const [first = '', second, third] = names;
  if (second === undefined) return first;
  if (third === undefined) return i18n.t('games:names.two', { first, second });
  if (names.length === 3) return i18n.t('games:names.three', { first, second, third });
  return i18n.t('games:names.many', { first, second, otherCount: names.length - 2 });
}

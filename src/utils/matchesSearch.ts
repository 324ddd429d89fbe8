import { foldText } from './foldText';

/** Whether `name` contains `searchText`, ignoring case and accents. */
export function matchesSearch(name: string, searchText: string): boolean {
  return foldText(name).includes(foldText(searchText.trim()));
}

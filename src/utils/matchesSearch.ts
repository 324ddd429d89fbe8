function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `name` contains `searchText`, ignoring case and accents. */
export function matchesSearch(name: string, searchText: string): boolean {
  return foldText(name).includes(foldText(searchText.trim()));
}

import {deburr} from 'es-toolkit/string';

/** Removes case, width and diacritics, so that "sjovik" matches "Sjøvik". */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD')).trim().toLowerCase();
}

/** Returns a predicate: does a normalized text contain every word of `searchText`? */
export function createTextMatcher(searchText: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

/** Keeps the items whose `getTexts` together contain every word of `searchText`. */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: (item: Item) => string[],
): readonly Item[] {
  if (searchText.trim() === '') {
    return items;
  }
  const matchesText = createTextMatcher(searchText);
  return items.filter(item => matchesText(normalizeSearchText(getTexts(item).join(' '))));
}

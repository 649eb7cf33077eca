/** Removes case and diacritics, so that "sao" matches "São". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

/** Keeps the items for which one of `getTexts` contains `searchText`. */
export function searchItems<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: (item: Item) => string[],
): readonly Item[] {
  const normalizedText = normalizeSearchText(searchText);
  return normalizedText === ''
    ? items
    : items.filter(item =>
        getTexts(item).some(text => normalizeSearchText(text).includes(normalizedText)),
      );
}

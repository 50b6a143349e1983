/** Removes differences of case, Latin accents and character width, for searching and sorting. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns `items` itself when `query` is blank. */
export function filterByName<Item extends {name: string}>(items: Item[], query: string): Item[] {
  const searchText = normalizeSearchText(query.trim());
  return searchText ? items.filter(({name}) => normalizeSearchText(name).includes(searchText)) : items;
}

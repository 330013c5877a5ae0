/** One shared instance: on Hermes, `localeCompare` builds a collator for each comparison. */
const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((item, otherItem) => collator.compare(item.name, otherItem.name));
}

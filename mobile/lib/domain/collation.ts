/** One shared instance: on Hermes, `localeCompare` builds a collator for each comparison. */
const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((item, otherItem) => collator.compare(item.name, otherItem.name));
}

/** The latest visit comes first, and items without one last. Ties keep their order. */
export function sortByLastVisit<Item extends { lastVisitAt: string | null }>(items: Item[]): Item[] {
  return [...items].sort((item, otherItem) => {
    if (item.lastVisitAt === otherItem.lastVisitAt) return 0;
    return (item.lastVisitAt ?? '') > (otherItem.lastVisitAt ?? '') ? -1 : 1;
  });
}

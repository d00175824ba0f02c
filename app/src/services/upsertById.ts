/** Mutates a cache draft: replaces the element that has `item.id`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);

  items[index === -1 ? items.length : index] = item;
}

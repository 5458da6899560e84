/** Returns the first item with the greatest value. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}

/** Returns the first item with the least value. `items` must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

/** Of an even number of items, returns the later of the middle two. */
export function getMiddleItem<Item>(items: readonly Item[]): Item {
  return items[Math.floor(items.length / 2)];
}

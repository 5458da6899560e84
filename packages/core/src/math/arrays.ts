/** Returns the first item with the greatest value. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let maxIndex = 0;
  let maxValue = getValue(items[0]);
  for (let index = 1; index < items.length; index += 1) {
    const value = getValue(items[index]);
    if (value > maxValue) {
      maxIndex = index;
      maxValue = value;
    }
  }
  return items[maxIndex];
}

/** Returns the first item with the least value. `items` must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return findMaxBy(items, (item) => -getValue(item));
}

/** Of an even number of items, returns the later of the middle two. */
export function getMiddleItem<Item>(items: readonly Item[]): Item {
  return items[Math.floor(items.length / 2)];
}

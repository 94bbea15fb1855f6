export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the lower median, or undefined when `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

export function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem === undefined ? [] : [[item, nextItem]];
  });
}

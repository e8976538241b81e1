// Shuffles with an injected random source.

/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

/** A lazy Fisher-Yates shuffle: each item costs constant time, and `items` is not copied. */
export function* iterateShuffled<Item>(
  items: readonly Item[],
  random: RandomSource,
): Generator<Item> {
  const swappedIndexes = new Map<number, number>();
  for (let index = 0; index < items.length; index++) {
    const randomIndex = index + Math.floor(random() * (items.length - index));
    yield items[swappedIndexes.get(randomIndex) ?? randomIndex];
    swappedIndexes.set(randomIndex, swappedIndexes.get(index) ?? index);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return Array.from(iterateShuffled(items, random));
}

/**
 * Returns, for each item, the mean of the non-null `offsetsDeg` with weights that decay
 * exponentially with their distance in time. An offset of 0 with a weight of 1 joins every mean, so
 * the result returns to 0 where there is no evidence. `offsetsDeg[index]` belongs to `items[index]`.
 */
export function smoothOffsetsDeg(
  items: { t: number }[],
  offsetsDeg: (number | null)[],
  timeConstantMs: number,
): Float64Array {
  const sumsDeg = new Float64Array(items.length);
  const weights = new Float64Array(items.length).fill(1);

  for (const direction of [1, -1]) {
    let index = direction === 1 ? 0 : items.length - 1;
    let previousT = -direction * Infinity;
    let sumDeg = 0;
    let weight = 0;
    for (; index >= 0 && index < items.length; index += direction) {
      const decay = Math.exp((direction * (previousT - items[index].t)) / timeConstantMs);
      const ownDeg = offsetsDeg[index] ?? 0;
      const ownWeight = offsetsDeg[index] === null ? 0 : 1;
      sumDeg = sumDeg * decay + ownDeg;
      weight = weight * decay + ownWeight;
      previousT = items[index].t;
      // Both passes include an item's own offset, so each contributes half of it.
      sumsDeg[index] += sumDeg - ownDeg / 2;
      weights[index] += weight - ownWeight / 2;
    }
  }
  return sumsDeg.map((sumDeg, index) => sumDeg / weights[index]);
}

/** Returns the next value of a seeded sequence. */
export type RandomSource = () => number;

/** Returns a source of values in (0, 1), from a 32-bit linear congruential generator. */
export function createUniformSource(seed: number): RandomSource {
  // Multiplying by a large odd constant separates the sequences of consecutive seeds.
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
}

/** Returns a source of nearly normal values with mean 0 and deviation 1, bounded by ±3. */
export function createNormalSource(seed: number): RandomSource {
  const drawUniform = createUniformSource(seed);
  return () => 2 * (drawUniform() + drawUniform() + drawUniform()) - 3;
}

/** Returns first-order autoregressive noise with mean 0. Draw one value a second. */
export function createCorrelatedSource(
  drawNormal: RandomSource,
  standardDeviation: number,
  correlationTimeS: number,
): RandomSource {
  const correlation = Math.exp(-1 / correlationTimeS);
  const stepDeviation = standardDeviation * Math.sqrt(1 - correlation ** 2);
  let value = 0;
  return () => {
    value = value * correlation + drawNormal() * stepDeviation;
    return value;
  };
}

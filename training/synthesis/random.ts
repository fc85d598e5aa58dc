export interface Random {
  /** Uniform in [min, max). */
  nextFloat(min: number, max: number): number;
  /** Uniform in [min, max]. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** SplitMix32, whose streams are uncorrelated even for consecutive seeds. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  function nextUnit(): number {
    state = (state + 0x9e3779b9) | 0;
    let value = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97);
    return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32;
  }
  return {
    nextFloat: (min, max) => min + nextUnit() * (max - min),
    nextInteger: (min, max) => min + Math.floor(nextUnit() * (max - min + 1)),
    nextBoolean: (probability) => nextUnit() < probability,
    pickItem: (items) => items[Math.floor(nextUnit() * items.length)],
  };
}

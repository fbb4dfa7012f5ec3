import { createHash } from 'node:crypto';
import { interpolate } from '../../src/analysis/statistics';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a deterministic generator. Adjacent seeds give unrelated sequences. */
export function createRandom(seed: number | string): Random {
  let drawCount = 0;
  const getFraction = (): number =>
    createHash('sha256')
      .update(`${seed}:${drawCount++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  return {
    getNumber: (min, max) => interpolate(min, max, getFraction()),
    pickItem: items => items[Math.floor(getFraction() * items.length)],
  };
}

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns seeded random functions, so that a scenario has the same data on every run. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first outputs of a small seed are correlated.
  generator.jump();

  const getInteger = (min, max) => min + Math.floor(uniformFloat64(generator) * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability = 0.5) => uniformFloat64(generator) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}

import {createHash} from 'node:crypto';

/** The same seed gives the same throws. */
export function createDice(seed) {
  let state = createHash('sha256').update(String(seed)).digest().readUInt32BE();
  function random() {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  }
  const below = limit => Math.floor(random() * limit);
  return {
    below,
    chance: share => random() < share,
    pick: list => list[below(list.length)],
    /** One of the keys of `{key: weight}`. */
    weighted(weights) {
      let left = random() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find(key => (left -= weights[key]) < 0);
    },
  };
}

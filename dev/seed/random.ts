/** Returns an integer in [min, max]. */
export type RandomInteger = (min: number, max: number) => number;

/** A Park–Miller generator, so that every run sees the same data. */
export function createRandomInteger(seed: number): RandomInteger {
  const modulus = 2_147_483_647;
  let state = (seed * 2_654_435_761) % modulus || 1;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + Math.floor((state / modulus) * (max - min + 1));
  };
}

import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const STEPS = 2 ** 30;

export type Chance = ReturnType<typeof seededChance>;

/** Random choices that come out the same for the same seed. */
export function seededChance(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds would otherwise start with nearly the same numbers.
  generator.unsafeJump?.();
  const whole = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  const between = (min: number, max: number) =>
    min + ((max - min) * whole(0, STEPS)) / STEPS;
  return {
    whole,
    between,
    odds: (share: number) => between(0, 1) < share,
    pick<Item>(items: readonly Item[]): Item {
      const item = items[whole(0, items.length - 1)];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
  };
}

import {
  mersenne,
  unsafeUniformIntDistribution,
  type RandomGenerator,
} from 'pure-rand';

export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, Math.max(0, items.length - 1))];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }

  /** Returns an independent generator, so that concurrent tasks do not change each other's draws. */
  fork(): SeededRandom {
    return new SeededRandom(this.drawInteger(0, 2 ** 30));
  }
}

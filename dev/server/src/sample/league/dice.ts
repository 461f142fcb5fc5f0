import { hash } from 'node:crypto';
import { sum } from '@overline/core/numbers';
import { randomGamma, randomLcg, randomNormal, randomPoisson } from 'd3-random';

/** The item at an index that wraps around. */
export function nth<T>(items: ArrayLike<T>, index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`A list of ${items.length} has no item ${index}.`);
  return item;
}

/** Random numbers that depend only on their keys, so any day can be made without those before it. */
export class Dice {
  readonly next: () => number;
  private shapes?: ReturnType<typeof shapesOf>;

  constructor(...keys: (string | number)[]) {
    this.next = randomLcg(parseInt(hash('sha1', keys.join('|')).slice(0, 8), 16) / 2 ** 32);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  below(count: number): number {
    return Math.floor(this.next() * count);
  }

  pick<T>(items: readonly T[]): T {
    return nth(items, this.below(items.length));
  }

  weighted<T>(items: readonly T[], weights: readonly number[]): T {
    let left = this.next() * sum(weights);
    const index = weights.findIndex((weight) => (left -= weight) < 0);
    return nth(items, Math.max(0, index));
  }

  shuffled<T>(items: readonly T[]): T[] {
    return items
      .map((item) => ({ item, place: this.next() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  }

  normal(mean: number, deviation: number): number {
    return mean + deviation * this.shape().normal();
  }

  /** How often something happens that happens `mean` times on average. */
  count(mean: number): number {
    return this.shape().poisson(mean)();
  }

  /** A factor around 1 with a long upper tail. The steadier, the nearer to 1. */
  form(steadiness: number): number {
    return this.shape().gamma(steadiness, 1 / steadiness)();
  }

  private shape() {
    return (this.shapes ??= shapesOf(this.next));
  }
}

function shapesOf(source: () => number) {
  return {
    normal: randomNormal.source(source)(),
    poisson: randomPoisson.source(source),
    gamma: randomGamma.source(source),
  };
}

/** A value from -1 to 1 that wanders smoothly, taking a new direction at each whole `time`. */
export function drift(time: number, ...keys: (string | number)[]): number {
  const step = Math.floor(time);
  const at = (point: number) => new Dice(...keys, point).between(-1, 1);
  return at(step) * (step + 1 - time) + at(step + 1) * (time - step);
}

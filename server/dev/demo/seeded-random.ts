import { hash } from 'node:crypto';

/** Gives the same sequence for the same seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    const digest = hash('sha256', `${this.seed}:${this.drawCount++}`, 'buffer');
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  drawBoolean(probabilityPercent: number): boolean {
    return this.drawInteger(1, 100) <= probabilityPercent;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, this.drawInteger(0, items.length - 1));
  }
}

/** Wraps an `index` that is past the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

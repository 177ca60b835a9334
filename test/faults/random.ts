import { createHash } from 'node:crypto';

/** A reproducible stream of random choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number): number {
    this.drawCount += 1;
    return (
      createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() % limit
    );
  }

  drawBoolean(percent: number): boolean {
    return this.drawInteger(10_000) < percent * 100;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)] as Item;
  }
}

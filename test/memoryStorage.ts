import type { KeyValueStorage } from '../src/offline/RecordStorage';

/** One device's storage. Two instances that share `values` are two launches of the app. */
export class MemoryStorage implements KeyValueStorage {
  /** While true, every write fails. */
  isFull = false;
  private isDetached = false;

  constructor(readonly values = new Map<string, string>()) {}

  /** Makes later writes hang, like those of a process that was killed. */
  detach() {
    this.isDetached = true;
  }

  getAllKeys = async () => [...this.values.keys()];

  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);

  multiSet = async (pairs: readonly (readonly [string, string])[]) => {
    if (this.isDetached) await new Promise(() => undefined);
    if (this.isFull) throw new Error('database or disk is full');
    pairs.forEach(([key, value]) => this.values.set(key, value));
  };

  multiRemove = async (keys: readonly string[]) => {
    if (this.isDetached) await new Promise(() => undefined);
    keys.forEach((key) => this.values.delete(key));
  };
}

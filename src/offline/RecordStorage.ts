import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

interface LoadResult<Value> {
  records: Record<string, Value>;
  isComplete: boolean;
}

/**
 * Stores each record under its own key, so that a save writes only what changed, no value nears
 * Android's limit of 2 MB per key, and a damaged value loses no other record.
 */
export class RecordStorage<Value> {
  private storedRecords: Record<string, Value> = {};

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly isValid: (value: Value) => boolean = () => true,
  ) {}

  /** Never rejects. Records that do not parse or are not valid are deleted. */
  async load(): Promise<LoadResult<Value>> {
    const records: Record<string, Value> = {};
    this.storedRecords = records;
    try {
      const damagedKeys: string[] = [];
      for (const [key, text] of await this.storage.multiGet(await this.listKeys())) {
        const value = this.parseValue(text);
        if (value === undefined) damagedKeys.push(key);
        else records[key.slice(this.keyPrefix.length)] = value;
      }
      if (damagedKeys.length > 0) await this.storage.multiRemove(damagedKeys);
      return { records, isComplete: damagedKeys.length === 0 };
    } catch {
      return { records, isComplete: false };
    }
  }

  /** Compares values by identity. Calls must not overlap. */
  async save(records: Record<string, Value>): Promise<void> {
    const removedKeys = Object.keys(this.storedRecords)
      .filter((name) => !(name in records))
      .map((name) => this.keyPrefix + name);
    const changedPairs = Object.entries(records)
      .filter(([name, value]) => value !== this.storedRecords[name])
      .map(([name, value]): [string, string] => [this.keyPrefix + name, JSON.stringify(value)]);
    if (removedKeys.length > 0) await this.storage.multiRemove(removedKeys);
    if (changedPairs.length > 0) await this.storage.multiSet(changedPairs);
    this.storedRecords = records;
  }

  async clear(): Promise<void> {
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
    this.storedRecords = {};
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
  }

  private parseValue(text: string | null): Value | undefined {
    try {
      const value = JSON.parse(text ?? '') as Value;
      return this.isValid(value) ? value : undefined;
    } catch {
      return undefined;
    }
  }
}

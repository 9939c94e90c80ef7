import type { KeyValueStorage } from '@/services/appServices';

/** AsyncStorage as on Android: values are stored as UTF-8, and a multiSet is all or nothing. */
export class MemoryStorage implements KeyValueStorage {
  capacityBytes = Infinity;
  unreadableKeyPattern?: RegExp;
  unwritableKeyPattern?: RegExp;
  writeCount = 0;

  constructor(public valuesByKey = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.valuesByKey.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => {
      if (this.unreadableKeyPattern?.test(key)) throw new Error(`cannot read key "${key}"`);
      return [key, this.valuesByKey.get(key) ?? null];
    });
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    const nextValues = new Map(this.valuesByKey);
    for (const [key, value] of pairs) {
      if (this.unwritableKeyPattern?.test(key)) throw new Error(`cannot write key "${key}"`);
      nextValues.set(key, Buffer.from(value).toString());
    }
    if (countBytes(nextValues) > this.capacityBytes) throw new Error('database or disk is full');
    this.valuesByKey = nextValues;
    this.writeCount += 1;
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.valuesByKey.delete(key);
    this.writeCount += 1;
  }

  getSizeBytes() {
    return countBytes(this.valuesByKey);
  }
}

function countBytes(valuesByKey: Map<string, string>) {
  return [...valuesByKey.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
}

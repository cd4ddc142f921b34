import { sum } from 'es-toolkit/math';

import { isStorableValue } from './valueLimit';
import type { KeyValueStorage, SecureStorage } from '../../types/storage';

const MAX_CACHE_CHARACTERS = 4_000_000;

export interface CacheStorage extends SecureStorage {
  /** Removes the keys that start with `prefix`, or all of them. */
  clear(prefix?: string): Promise<void>;
  /** Ignores later writes, so that a late response cannot refill the cache after sign-out. */
  close(): void;
}

/** Stores values under `keyPrefix`, and evicts the least recently written beyond `maxCharacters`. */
export async function createCacheStorage(
  storage: KeyValueStorage,
  keyPrefix: string,
  maxCharacters: number = MAX_CACHE_CHARACTERS
): Promise<CacheStorage> {
  const indexKey = `${keyPrefix}index`;
  // A Map iterates in insertion order, so its first key is the oldest.
  const sizeByKey = new Map<string, number>(JSON.parse((await storage.getItem(indexKey)) ?? '[]'));
  let isClosed = false;

  function removeItem(key: string): Promise<void> {
    sizeByKey.delete(key);
    return storage.removeItem(keyPrefix + key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (isClosed) return;
    if (!isStorableValue(value)) return removeItem(key);
    sizeByKey.delete(key);
    // The minimum size bounds the number of keys, and with it the size of the index.
    sizeByKey.set(key, Math.max(value.length, maxCharacters / 1000));
    const evictions: Promise<void>[] = [];
    for (const oldestKey of sizeByKey.keys()) {
      if (sum([...sizeByKey.values()]) <= maxCharacters) break;
      evictions.push(removeItem(oldestKey));
    }
    await Promise.all([
      ...evictions,
      storage.setItem(indexKey, JSON.stringify([...sizeByKey])),
      storage.setItem(keyPrefix + key, value),
    ]);
  }

  return {
    getItem: key => storage.getItem(keyPrefix + key),
    setItem,
    removeItem,
    async clear(prefix = '') {
      const keys = [...sizeByKey.keys()].filter(key => key.startsWith(prefix));
      await Promise.all(keys.map(removeItem));
    },
    close() {
      isClosed = true;
    },
  };
}

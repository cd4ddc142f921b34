import type { KeyValueStorage } from '../../types/storage';
import { AppError } from '../../utils/errors';

// Android stores a value of about 2 MB or more without complaint, and then cannot read it back.
const MAX_VALUE_BYTES = 1_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

export function isStorableValue(value: string): boolean {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return true;
  return new TextEncoder().encode(value).length <= MAX_VALUE_BYTES;
}

export function withValueLimit(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      if (!isStorableValue(value)) {
        throw new AppError(
          'body_too_large',
          `Value of key (${key}) exceeds ${MAX_VALUE_BYTES} bytes`
        );
      }
      await storage.setItem(key, value);
    },
  };
}

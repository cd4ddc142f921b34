import { createMediaStorage } from '@kvist/server/integrations/storage/createMediaStorage';
import { expect, test } from 'vitest';

test('names the missing settings when only some S3 settings are given', () => {
  const config = { S3_ENDPOINT: 'http://127.0.0.1', S3_REGION: 'local', S3_BUCKET: 'kvist' };

  expect(() => createMediaStorage(config)).toThrow('set S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY');
});

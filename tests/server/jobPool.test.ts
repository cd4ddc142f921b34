import { createJobPool } from '@kvist/server/jobs/jobPool';
import { expect, onTestFinished, test } from 'vitest';

import { server } from '../support/server/testServer';

test('ignores the second release of a client', async () => {
  const pool = createJobPool(server);
  onTestFinished(() => pool.end());
  const releaseClient = await new Promise(resolve =>
    pool.connect((_error, _client, release) => resolve(release))
  );

  releaseClient();
  releaseClient();

  expect(pool.idleCount).toBe(1);
});

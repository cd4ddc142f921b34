import { vi } from 'vitest';

import { server } from './testServer';

/** Returns the result of `operation`, and the number of SQL queries that the server ran for it. */
export async function countQueries(operation) {
  const handleQuery = vi.fn();
  server.db.on('query', handleQuery);
  const result = await operation();
  server.db.off('query', handleQuery);
  return { result, queryCount: handleQuery.mock.calls.length };
}

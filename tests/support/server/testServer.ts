import { inject } from 'vitest';

import { createTestServer } from './createTestServer';

/** The server of this Vitest worker. */
export const server = await createTestServer(inject('templateName'));

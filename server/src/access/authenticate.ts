import type { IncomingHttpHeaders } from 'node:http';

import { idSchema } from '@kvist/contract/common';
import { deviceNameSchema } from '@kvist/contract/deviceSessions';
import { roleSchema, type Role } from '@kvist/contract/roles';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import type { Dependencies, Principal, RequestContext, SessionContext } from '../context';
import { resolvePrincipal } from './principal';
import { findSessionRow, type SessionRow, type SessionScope } from './sessionQuery';
import { ForbiddenError, UnauthorizedError } from '../http/errors';
import { parseInput } from '../http/input';
import { recordRefusal } from '../modules/audit/refusals';

const LAST_USED_RESOLUTION_MINUTES = 10;

export const scopeHeadersSchema = z.object({
  'x-school-id': idSchema,
  'x-role': roleSchema.optional(),
  'x-child-id': idSchema.optional(),
});

/** Writes at most once per LAST_USED_RESOLUTION_MINUTES, and once to store the device's name. */
async function recordSessionUse(
  { db }: Dependencies,
  row: SessionRow,
  headers: IncomingHttpHeaders,
  now: Date
): Promise<void> {
  const isNameNew = row.deviceName === null && 'x-device-name' in headers;
  const deviceName = isNameNew
    ? deviceNameSchema.safeParse(headers['x-device-name']).data
    : undefined;
  if (deviceName || differenceInMinutes(now, row.lastUsedAt) >= LAST_USED_RESOLUTION_MINUTES) {
    await db('sessions').where({ id: row.id }).update({ lastUsedAt: now, deviceName });
  }
}

async function requireSessionRow(
  dependencies: Dependencies,
  headers: IncomingHttpHeaders,
  scope: SessionScope
): Promise<SessionRow> {
  // Read before the expiry check, so that a use is never recorded later than it was checked.
  const now = dependencies.clock.getCurrentTime();
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const row = token && (await findSessionRow(dependencies, token, scope));
  if (!row) {
    throw new UnauthorizedError('unauthenticated', 'Bearer token is missing, revoked or expired');
  }
  await recordSessionUse(dependencies, row, headers, now);
  return row;
}

export async function authenticateSession(
  dependencies: Dependencies,
  headers: IncomingHttpHeaders
): Promise<SessionContext> {
  const { id, userId } = await requireSessionRow(dependencies, headers, {});
  if (headers['x-child-id'] !== undefined) {
    throw new ForbiddenError('forbidden', 'This route is not available with X-Child-Id');
  }
  return { ...dependencies, session: { id, userId } };
}

export async function authenticatePrincipal(
  dependencies: Dependencies,
  headers: IncomingHttpHeaders,
  allowedRoles: readonly Role[]
): Promise<RequestContext> {
  // The token is checked first, so that a signed-out caller gets 401 whatever the other headers are.
  const validHeaders = scopeHeadersSchema.safeParse(headers).data;
  const row = await requireSessionRow(dependencies, headers, {
    schoolId: validHeaders?.['x-school-id'],
    childId: validHeaders?.['x-child-id'],
  });
  const scopeHeaders = validHeaders ?? parseInput(scopeHeadersSchema, headers);
  const session = { id: row.id, userId: row.userId };
  let principal: Principal | undefined;
  try {
    principal = resolvePrincipal(row, {
      schoolId: scopeHeaders['x-school-id'],
      role: scopeHeaders['x-role'],
      childId: scopeHeaders['x-child-id'],
    });
    if (!allowedRoles.includes(principal.role)) {
      throw new ForbiddenError('forbidden', `role (${principal.role}) may not use this route`);
    }
    return { ...dependencies, session, principal };
  } catch (error) {
    await recordRefusal({ ...dependencies, session, principal }, error);
    throw error;
  }
}

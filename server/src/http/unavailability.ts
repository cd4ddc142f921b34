import pg from 'pg';

import { MediaStorageError } from '../integrations/storage/mediaStorage';

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '40', // transaction_rollback, such as a deadlock
  '53', // insufficient_resources
  '57', // operator_intervention, such as a shutdown
];

const TRANSIENT_SYSTEM_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOSPC',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// node-postgres reports a lost connection with a plain Error that has no code.
const LOST_CONNECTION_MESSAGE = /Connection terminated|is not queryable/;

/** True when the database or the media store failed, so that the same request can succeed later. */
export function isUnavailabilityError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PREFIXES.some(prefix => code.startsWith(prefix));
  }
  return (
    error instanceof MediaStorageError ||
    error.name === 'KnexTimeoutError' ||
    TRANSIENT_SYSTEM_CODES.includes(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}

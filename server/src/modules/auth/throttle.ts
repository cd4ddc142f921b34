import type { Knex } from 'knex';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Dependencies } from '../../context';
import { hashWithSecret } from '../../hashing';
import { HttpError, ThrottledError } from '../../http/errors';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
// A whole school can share one address. A success does not count, and refunds its account's failures.
const MAX_FAILURES_PER_ADDRESS = 300;
const MAX_EID_STARTS_PER_ADDRESS = 3000;

interface Attempt {
  accountKey: string;
  address: string | undefined;
}

export type Throttle = <Result>(attempt: Attempt, verify: () => Promise<Result>) => Promise<Result>;

function createLimiter(db: Knex, keyPrefix: string, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    duration: WINDOW_SECONDS,
    keyPrefix,
    points,
  });
}

function createThrottledError({ msBeforeNext }: RateLimiterRes): ThrottledError {
  return new ThrottledError(Math.ceil(msBeforeNext / 1000));
}

/** Returns a function that runs a credential check unless the account or address is throttled. */
export function createThrottle({ db, config }: Dependencies): Throttle {
  const accountLimiter = createLimiter(db, 'account', MAX_FAILURES_PER_ACCOUNT);
  const addressLimiter = createLimiter(db, 'address', MAX_FAILURES_PER_ADDRESS);
  const pairCounter = createLimiter(db, 'accountAtAddress', MAX_FAILURES_PER_ACCOUNT);

  async function refundFailures(addressKey: string, pairKey: string): Promise<void> {
    const pairState = await pairCounter.get(pairKey);
    // Only one of several parallel requests deletes the count.
    if (pairState && (await pairCounter.delete(pairKey))) {
      await addressLimiter.reward(addressKey, pairState.consumedPoints);
    }
  }

  return async (attempt, verify) => {
    const accountKey = hashWithSecret(config.APP_SECRET, 'throttle', attempt.accountKey);
    const addressKey = hashWithSecret(config.APP_SECRET, 'throttle', attempt.address ?? '');
    const pairKey = `${accountKey} ${addressKey}`;

    const addressState = await addressLimiter.get(addressKey);
    if (addressState?.remainingPoints === 0) throw createThrottledError(addressState);
    // Counted before verifying, so that parallel requests cannot exceed the limit.
    const accountState = await accountLimiter.penalty(accountKey);
    if (accountState.consumedPoints > MAX_FAILURES_PER_ACCOUNT) {
      throw createThrottledError(accountState);
    }

    try {
      const result = await verify();
      await accountLimiter.delete(accountKey);
      if (accountState.consumedPoints > 1) await refundFailures(addressKey, pairKey);
      return result;
    } catch (error) {
      if (error instanceof HttpError) {
        await Promise.all([addressLimiter.penalty(addressKey), pairCounter.penalty(pairKey)]);
      }
      throw error;
    }
  };
}

/** Returns a function that counts an e-ID start, which stores a row before anyone has signed in. */
export function createEidStartThrottle({
  db,
  config,
}: Dependencies): (address: string | undefined) => Promise<void> {
  const limiter = createLimiter(db, 'eidStart', MAX_EID_STARTS_PER_ADDRESS);
  return async address => {
    const state = await limiter.penalty(
      hashWithSecret(config.APP_SECRET, 'throttle', address ?? '')
    );
    if (state.consumedPoints > MAX_EID_STARTS_PER_ADDRESS) throw createThrottledError(state);
  };
}

import { delay } from 'es-toolkit';
import pRetry from 'p-retry';
import type { z } from 'zod';

import { DriveUnavailableError, ReconnectRequiredError } from './driveErrors';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 250;
// The app gives up on a listing after 15 s.
const MAX_RETRY_TIME_MS = 5000;
const METADATA_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 90_000;

type RequestHeaders = Record<string, string>;

interface DriveHttpClient {
  fetchJson<Body>(url: string, headers: RequestHeaders, schema: z.ZodType<Body>): Promise<Body>;
  download(url: string, headers: RequestHeaders): AsyncIterable<Uint8Array>;
}

/** Retries a DriveUnavailableError with exponential backoff, after its `retryAfterMs`. */
export function retryWhileUnavailable<Result>(operation: () => Promise<Result>): Promise<Result> {
  return pRetry(operation, {
    retries: MAX_RETRY_COUNT,
    minTimeout: FIRST_RETRY_DELAY_MS,
    maxRetryTime: MAX_RETRY_TIME_MS,
    async onFailedAttempt(error) {
      if (!(error instanceof DriveUnavailableError) || error.retryAfterMs > MAX_RETRY_TIME_MS) {
        throw error;
      }
      await delay(error.retryAfterMs);
    },
  });
}

function throwUnavailableError(): never {
  throw new DriveUnavailableError();
}

/** `toRefusalError` maps the JSON body of a 4xx response other than 401 and 429. */
export function createDriveHttpClient(toRefusalError: (body: unknown) => Error): DriveHttpClient {
  function sendRequest(url: string, headers: RequestHeaders, timeoutMs: number): Promise<Response> {
    return retryWhileUnavailable(async () => {
      // fetch drops Authorization on a redirect to another origin, such as a download host.
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await fetch(url, { headers, signal }).catch(throwUnavailableError);
      if (response.ok) return response;

      const body = await response.json().catch(() => undefined);
      if (response.status === 401) throw new ReconnectRequiredError();
      if (response.status !== 429 && response.status < 500) throw toRefusalError(body);
      throw new DriveUnavailableError((Number(response.headers.get('Retry-After')) || 0) * 1000);
    });
  }

  return {
    async fetchJson(url, headers, schema) {
      const response = await sendRequest(url, headers, METADATA_TIMEOUT_MS);
      return schema.parse(await response.json().catch(throwUnavailableError));
    },
    async *download(url, headers) {
      const response = await sendRequest(url, headers, DOWNLOAD_TIMEOUT_MS);
      try {
        yield* response.body ?? [];
      } catch {
        throwUnavailableError();
      }
    },
  };
}

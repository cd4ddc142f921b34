import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { Semaphore } from 'es-toolkit';

const CONVERSION_TIMEOUT_MS = 60_000;
// A conversion holds the whole decoded photo in memory.
const conversionSemaphore = new Semaphore(2);

/** sharp has no HEVC decoder, and heic-convert blocks its thread for seconds, hence the worker. */
export async function convertHeicToJpeg(filePath: string): Promise<Buffer> {
  await conversionSemaphore.acquire();
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: { filePath },
  });
  try {
    const signal = AbortSignal.timeout(CONVERSION_TIMEOUT_MS);
    const [jpeg] = await once(worker, 'message', { signal });
    return Buffer.from(jpeg);
  } finally {
    await worker.terminate();
    conversionSemaphore.release();
  }
}

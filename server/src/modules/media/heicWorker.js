// JavaScript, so that the worker thread needs no TypeScript loader.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';

import convertHeic from 'heic-convert';

const buffer = await readFile(workerData.filePath);
parentPort.postMessage(await convertHeic({ buffer, format: 'JPEG', quality: 0.95 }));

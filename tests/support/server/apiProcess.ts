import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the production entry point, job runner included, as a process of its own. */
export async function startApiProcess(environment) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  let port;
  for await (const line of createInterface(child.stdout)) {
    ({ port } = JSON.parse(line));
    if (port) break;
  }
  if (!port) throw new Error('The API process exited before it listened');
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    async kill() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}

/** Fetches a signed media URL from `serverUrl`, whatever PUBLIC_URL it was issued with. */
export function fetchMedia(serverUrl, signedUrl) {
  const { pathname, search } = new URL(signedUrl);
  return fetch(serverUrl + pathname + search);
}

export async function readMediaBytes(serverUrl, signedUrl) {
  const response = await fetchMedia(serverUrl, signedUrl);
  if (!response.ok) throw new Error(`Download failed with ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

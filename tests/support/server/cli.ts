import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { server } from './testServer';

/** Runs the operator CLI against the test server's database. */
export function runCli(...args) {
  const options = { env: { ...process.env, ...server.environment }, maxBuffer: Infinity };
  return new Promise(resolve => {
    execFile(process.execPath, ['server/dist/cli.js', ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr })
    );
  });
}

export async function writeTemporaryFile(content) {
  await mkdir(server.config.MEDIA_DIRECTORY, { recursive: true });
  const filePath = path.join(server.config.MEDIA_DIRECTORY, '..', randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

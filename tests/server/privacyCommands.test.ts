import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

import { listIds } from '../support/actors';
import { readArchive } from '../support/archives';
import { insertUnapprovedEntry } from '../support/factories/learningLog';
import { runCli, writeTemporaryFile } from '../support/server/cli';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

async function getUnusedFilePath() {
  return `${await writeTemporaryFile('')}.zip`;
}

function answerErasurePrompt(person, input) {
  const result = promisify(execFile)(
    process.execPath,
    ['server/dist/cli.js', 'erase-person', person.rosterId],
    { env: { ...process.env, ...server.environment } }
  );
  result.child.stdin.end(input);
  return result;
}

describe('export-person', () => {
  test('writes a ZIP that only its owner can read', async () => {
    const { child } = await createFixture();
    const filePath = await getUnusedFilePath();

    await runCli('export-person', child.rosterId, '--output', filePath);

    expect((await readArchive(await readFile(filePath))).page).toContain('Elsa Berg');
    expect((await stat(filePath)).mode & 0o777).toBe(0o600);
  });

  test('refuses to replace a file', async () => {
    const { child } = await createFixture();
    const filePath = await writeTemporaryFile('earlier content');

    const { exitCode } = await runCli('export-person', child.rosterId, '--output', filePath);

    expect([exitCode, await readFile(filePath, 'utf8')]).toEqual([1, 'earlier content']);
  });

  test('leaves no file for an unknown id', async () => {
    const filePath = await getUnusedFilePath();

    const { stderr } = await runCli('export-person', 'nobody', '--output', filePath);

    expect(stderr).toContain('id (nobody) is not a known roster id');
    expect(existsSync(filePath)).toBe(false);
  });
});

describe('erase-person', () => {
  test.each(['n\n', ''])('lists the records and changes nothing for the input %j', async input => {
    const fixture = await createFixture();
    await insertUnapprovedEntry(fixture);

    await expect(answerErasurePrompt(fixture.child, input)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('  log: 1\n  file: 1\n'),
    });
    expect(await listIds(fixture.teacher.get('/log-entries'))).toHaveLength(1);
  });

  test('erases after the answer y', async () => {
    const { child, guardian } = await createFixture();

    await answerErasurePrompt(child, 'y\n');

    expect(await listIds(guardian.get('/children'))).toEqual([]);
  });

  test('does not ask with --yes', async () => {
    const { child, guardian } = await createFixture();

    await runCli('erase-person', child.rosterId, '--yes');

    expect(await listIds(guardian.get('/children'))).toEqual([]);
  });
});

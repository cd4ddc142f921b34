import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

// The server and the CLI run plain JavaScript: the TypeScript loader is slow and stays in memory.

const OUTPUT_DIRECTORY = 'server/dist';
// The contract is TypeScript, and the server uses a small part of the other two.
const BUNDLED_PACKAGES = ['@kvist/contract', 'date-fns', 'es-toolkit'];

const { dependencies } = JSON.parse(await readFile('server/package.json', 'utf8'));
const { outputFiles } = await build({
  entryPoints: {
    main: 'server/src/main.ts',
    cli: 'server/src/cli/main.ts',
    heicWorker: 'server/src/modules/media/heicWorker.js',
  },
  external: Object.keys(dependencies).filter(name => !BUNDLED_PACKAGES.includes(name)),
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  write: false,
});

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { path, contents } of outputFiles) {
  // Renamed into place, since another server process may be starting from the same file.
  const temporaryPath = `${path}.${process.pid}`;
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, path);
}

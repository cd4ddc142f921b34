import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
// Babel allocates many short-lived objects, which V8's default young generation collects too often.
const NODE_ARGS = ['--max-semi-space-size=128'];

/** Starts the Expo CLI without its network calls. `publicUrl` becomes the app's API address. */
export function spawnExpo(args: string[], publicUrl: string, stdio: StdioOptions): ChildProcess {
  const env = {
    ...process.env,
    PUBLIC_URL: publicUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  return spawn(process.execPath, [...NODE_ARGS, EXPO_CLI_PATH, ...args], { env, stdio });
}

/** Runs an Expo command to completion and returns its standard output. */
export async function runExpo(args: string[], publicUrl: string): Promise<string> {
  const child = spawnExpo(args, publicUrl, ['ignore', 'pipe', 'inherit']);
  const [output, [exitCode]] = await Promise.all([text(child.stdout!), once(child, 'exit')]);
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with ${exitCode}\n${output}`);
  return output;
}

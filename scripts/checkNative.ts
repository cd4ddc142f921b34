import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = '.output/native';
const PUBLIC_URL = 'https://kvist.example.se';
const MAX_BUNDLE_BYTES = 6.5 * 1024 * 1024;
const TEST_LOGIN_TEXTS = ['kvist-demo', 'sara.lind'];
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
// The Hermes compiler has no Linux build for Arm. There the JavaScript bundle is checked instead.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ManifestElement {
  $: Record<string, string>;
}

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [bundleName] = (await readdir(directory)).filter(name => !name.endsWith('.map'));
  const bundle = await readFile(path.join(directory, bundleName));
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(directory, `${bundleName}.map`), 'utf8')
  );
  console.log(
    `${platform}: ${(bundle.length / 1024 / 1024).toFixed(2)} MB, ${sources.length} modules`
  );

  assert(sources.includes('/App.tsx'), `${platform}: the source map lacks /App.tsx`);
  assert.deepEqual(
    sources.filter(source => /^\/(dev|tests|server)\//.test(source)),
    []
  );
  assert.deepEqual(
    TEST_LOGIN_TEXTS.filter(text => bundle.includes(text)),
    []
  );
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform}: bundle exceeds ${MAX_BUNDLE_BYTES} bytes`
  );
}

async function checkNativeConfig(): Promise<void> {
  const config = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json'], PUBLIC_URL)
  );
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  const androidPermissions = manifest['uses-permission']
    .filter(({ $ }: ManifestElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: ManifestElement) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

  // expo-dev-client adds the local network text, and strips it from release builds.
  const iosPermissions = Object.keys(ios.infoPlist).filter(
    key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
  );
  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  for (const key of iosPermissions) assert.match(ios.infoPlist[key], /^Kvist använder/);
  assert('aps-environment' in ios.entitlements, 'iOS lacks the push entitlement (aps-environment)');
  console.log('The native config has the expected permissions.');
}

await checkNativeConfig();
await runExpo(
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ],
  PUBLIC_URL
);
await checkBundle('ios');
await checkBundle('android');

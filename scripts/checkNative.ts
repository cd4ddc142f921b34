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
const EXPECTED_URL_SCHEME = 'se.kvist.app';
const EXPECTED_APP_GROUP = 'group.se.kvist.app';
const EXPECTED_SHARED_MIME_TYPES = [
  'image/*',
  'text/plain',
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];
const EXPECTED_IOS_SHARE_RULES = [
  'supportsText',
  'supportsWebUrlWithMaxCount',
  'supportsImageWithMaxCount',
  'supportsFileWithMaxCount',
];
// The Hermes compiler has no Linux build for Arm. There the JavaScript bundle is checked instead.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntentFilter {
  action: ManifestElement[];
  data?: ManifestElement[];
}

interface IosTarget {
  entitlements: Record<string, unknown>;
}

interface IosApp extends IosTarget {
  infoPlist: { CFBundleURLTypes: { CFBundleURLSchemes: string[] }[] };
}

function checkAndroidIntentFilters(intentFilters: IntentFilter[]): void {
  function listDataValues(action: string, attribute: string): string[] {
    return intentFilters
      .filter(filter => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap(filter => filter.data ?? [])
      .map(({ $ }) => $[`android:${attribute}`]);
  }

  assert(
    listDataValues('VIEW', 'scheme').includes(EXPECTED_URL_SCHEME),
    `Android lacks the URL scheme (${EXPECTED_URL_SCHEME})`
  );
  for (const action of ['SEND', 'SEND_MULTIPLE']) {
    for (const mimeType of EXPECTED_SHARED_MIME_TYPES) {
      assert(
        listDataValues(action, 'mimeType').includes(mimeType),
        `Android's ${action} filter lacks mimeType (${mimeType})`
      );
    }
  }
}

/** The extension passes files through the app group, and opens the app by its URL scheme. */
function checkIosShareExtension(app: IosApp, extensions: IosTarget[] = []): void {
  const urlSchemes = app.infoPlist.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes);
  assert(
    urlSchemes.includes(EXPECTED_URL_SCHEME),
    `iOS lacks the URL scheme (${EXPECTED_URL_SCHEME})`
  );
  assert.equal(extensions.length, 1, 'iOS lacks the share extension');
  for (const { entitlements } of [app, ...extensions]) {
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [EXPECTED_APP_GROUP]);
  }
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

  checkAndroidIntentFilters(manifest.application[0].activity[0]['intent-filter']);
  checkIosShareExtension(ios, config.extra.eas?.build.experimental.ios.appExtensions);
  // The extension's Info.plist is written only by prebuild, from these plugin options.
  const [, sharing] = config.plugins.find(([name]: [string]) => name === 'expo-sharing');
  for (const rule of EXPECTED_IOS_SHARE_RULES) {
    assert(sharing.ios.activationRule[rule], `The iOS share extension lacks the rule (${rule})`);
  }
  console.log('The native config has the expected permissions, URL scheme and share targets.');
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

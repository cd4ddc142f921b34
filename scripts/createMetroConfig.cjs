const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The production project and the one in dev/ differ only in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  // The image decoders and symbol fonts of pdf.js.
  config.resolver.assetExts.push('wasm', 'pfb');
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(data|output)[\\/]/].flat();
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.ts'),
    // NativeWind's default is 14, which would break the 4 px grid.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };

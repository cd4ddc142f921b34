import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Asset paths are relative to the project, which here is one directory down.
  const json = JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/');
  return {
    ...JSON.parse(json),
    mods: 'mods' in productionConfig ? productionConfig.mods : undefined,
    platforms: ['ios', 'android', 'web'],
    web: {
      bundler: 'metro',
      output: 'single',
      lang: 'sv',
      favicon: `${projectRoot}/../assets/logo.png`,
    },
  };
}

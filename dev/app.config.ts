import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

// Asset paths are relative to the project, which here is one directory down.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/')
);

export default {
  ...config,
  mods: 'mods' in productionConfig ? productionConfig.mods : undefined,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'sv', favicon: '../assets/logo.png' },
};

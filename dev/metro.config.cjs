const { createMetroConfig } = require('../scripts/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
// The browser build inlines the API address, so Metro's cache must not outlive it.
config.cacheVersion = `dev ${process.env.PUBLIC_URL}`;

// In a browser the document renderers are part of the app's bundle, and would run at every start.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryPoints, options) => {
  const { transform } = await getTransformOptions(entryPoints, options);
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } };
};

module.exports = config;

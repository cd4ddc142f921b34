const { createMetroConfig } = require('../scripts/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
// The browser build inlines the API address, so Metro's cache must not outlive it.
config.cacheVersion = `dev ${process.env.PUBLIC_URL}`;

module.exports = config;

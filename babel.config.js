module.exports = api => {
  // Jest loads the app again for every test file, so it skips the modules that a file never uses.
  const lazyImports = api.env('test') ? () => true : undefined;
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }],
      'nativewind/babel',
    ],
  };
};

// These packages ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@?expo.*',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

// Looking up a global in Jest's sandbox is slow, so these are passed to each module as arguments.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    rootDir: __dirname,
    roots: ['<rootDir>/tests'],
    testMatch: testPatterns.map(pattern => `<rootDir>/tests/app/${pattern}.test.{ts,tsx}`),
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      // React's renderer is already compiled, and is the largest file of all.
      '/react-native/Libraries/Renderer/implementations/',
    ],
    moduleNameMapper: {
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/': '<rootDir>/tests/support/app/mocks/Glyph.ts',
      '\\.css$': '<rootDir>/tests/support/app/mocks/stylesheet.ts',
      '/(\\w+)\\.dom$': '<rootDir>/tests/support/app/mocks/$1.tsx',
    },
  };
}

module.exports = {
  rootDir: __dirname,
  globalSetup: '<rootDir>/tests/support/app/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/app/globalTeardown.ts',
  testSequencer: '<rootDir>/tests/support/app/AlphabeticalSequencer.cjs',
  testTimeout: 180_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2500MB',
  projects: [createProject('ios', ['**/*']), createProject('android', ['acceptance', 'device/*'])],
};

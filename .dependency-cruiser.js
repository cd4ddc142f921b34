const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'store',
  'utils',
  '(types|i18n|theme|config)',
];

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `app-layer-${index + 1}`,
  comment: `${layer} must not import from a layer above it`,
  from: { path: `^src/${layer}/` },
  to: { path: APP_LAYERS.slice(0, index + 1).map(upperLayer => `^src/${upperLayer}/`) },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'no-cross-feature-screens',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
    },
    { name: 'no-server-in-app', from: { path: '^(src/|App|index)' }, to: { path: '^server/' } },
    { name: 'no-app-in-server', from: { path: '^server/' }, to: { path: '^src/' } },
    {
      name: 'no-app-or-server-in-contract',
      from: { path: '^contract/' },
      to: { path: '^(src|server)/' },
    },
    {
      name: 'no-dev-in-production',
      from: { pathNot: '^(dev/|tests/|benchmarks/|playwright.config)' },
      to: { path: '^(dev|tests|benchmarks)/' },
    },
  ].map(rule => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: ['node_modules', '\\.output/', '\\.expo/', '^(dist|server/dist|android|ios)/'],
    },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};

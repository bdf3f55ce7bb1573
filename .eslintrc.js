const FRAMEWORK_PACKAGES = [
  'react',
  'react-*',
  '@react-*/*',
  '@reduxjs/*',
  '@gorhom/*',
];

/** Imports run down this list. A directory may import only from the layers below its own. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['companion'],
  ['notifications', 'sync', 'storage', 'i18n'],
  ['services'],
  ['domain'],
];
const FIRST_FRAMEWORK_FREE_LAYER = LAYERS.findIndex(layer =>
  layer.includes('companion'),
);

const DEVELOPMENT_PATTERNS = [
  '**/dev/*',
  '**/test/*',
  'react-native-web',
  'react-dom',
  'node:*',
];

/** Forbids imports that leave the importing file's top-level directory for one of `directories`. */
function restrictImports(topDirectories, directories, packages = []) {
  return [0, 1, 2, 3].map(depth => ({
    files: topDirectories.map(
      directory => `src/${directory}/${'*/'.repeat(depth)}*.{ts,tsx}`,
    ),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...directories.map(
              directory => `${'../'.repeat(depth + 1)}${directory}/*`,
            ),
            ...DEVELOPMENT_PATTERNS,
            ...packages,
          ],
        },
      ],
    },
  }));
}

const layerOverrides = LAYERS.flatMap((layer, index) =>
  restrictImports(
    layer,
    [
      ...LAYERS.slice(0, index).flat(),
      'platform',
      ...(index < FIRST_FRAMEWORK_FREE_LAYER ? ['companion'] : []),
    ],
    index >= FIRST_FRAMEWORK_FREE_LAYER ? FRAMEWORK_PACKAGES : [],
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'build/',
    'ios/',
    'screenshots/',
    '!scripts/screenshots/',
    'test-results/',
  ],
  rules: { 'no-void': 'off' },
  overrides: [
    ...layerOverrides,
    ...restrictImports(['platform'], ['navigation', 'screens', 'store']),
    {
      files: ['App.tsx', 'dev/**', 'test/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['**/src/platform/*'] }],
      },
    },
    {
      files: ['App.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['**/src/platform/*', ...DEVELOPMENT_PATTERNS] },
        ],
      },
    },
    {
      files: ['index.js'],
      rules: {
        'no-restricted-imports': ['error', { patterns: DEVELOPMENT_PATTERNS }],
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      rules: {
        'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      },
    },
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off' } },
  ],
};

const reactNativeConfig = require('@react-native/eslint-config/flat');

const SHARED_RESTRICTIONS = [
  {
    regex: '^\\.{1,2}/(.*/)?server/',
    message: 'Import shared code as #content/….',
  },
  {
    regex: '^lib0/buffer',
    message: 'It needs Buffer, which Hermes lacks. Use base64-js.',
  },
];
const RECYCLING_LIST_ONLY = {
  name: '@shopify/flash-list',
  importNames: ['FlashList'],
  message: 'It throws when it loses rows. Use RecyclingList.',
};
const ENTRY_POINT_ONLY = {
  regex: '^\\.{1,2}/(.*/)?(dev|web|services/native)/',
  message: 'Only an entry point imports an implementation of a service.',
};

function restrictImports(
  files,
  forbiddenLayers = [],
  paths = [RECYCLING_LIST_ONLY],
) {
  const layerRestrictions = forbiddenLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}/(?!types$)`,
    message: `This layer must not depend on ${layer}/. See docs/architecture.md.`,
  }));
  const patterns = [
    ...SHARED_RESTRICTIONS,
    ENTRY_POINT_ONLY,
    ...layerRestrictions,
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

module.exports = [
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/build/',
      'editor/generated/',
      'src/api/schema.d.ts',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message:
            'A string outside Text throws on a phone, but not in a browser.',
        },
      ],
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  restrictImports(['App.tsx', 'src/**']),
  restrictImports(['src/lists/**'], ['screens', 'navigation'], []),
  restrictImports(
    ['src/{api,hooks,session,store,sync}/**'],
    ['screens', 'navigation'],
  ),
  restrictImports(
    ['src/{components,services,theme}/**'],
    ['screens', 'navigation', 'api', 'store', 'sync', 'session'],
  ),
];

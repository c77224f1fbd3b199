const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BASE_LAYERS = ['tracking', 'storage', 'units', 'platform'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const DEVICE_LIBRARIES = {
  group: [
    'expo-*',
    '!expo-router',
    '!expo-status-bar',
    'react-native-maps',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only adapters in platform/expo import device libraries. Use the injected service.',
};

/** Returns a zone in which `layers` import nothing from mobile/src except `allowedLayers`. */
function restrictLayers(layers, allowedLayers) {
  return {
    target: layers.map((layer) => `mobile/src/${layer}`),
    from: 'mobile/src',
    except: [...layers, ...allowedLayers],
    message: 'Imports point down: routes, features, trips, then the base layers.',
  };
}

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', '**/*.generated.*', 'mobile/{android,ios}']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'mobile', from: ['dev', 'tests'] },
            { target: 'mobile/src', from: 'mobile/app' },
            { target: 'mobile/{app,src/!(platform)}/**', from: 'mobile/src/platform/expo' },
            restrictLayers(['tracking'], []),
            restrictLayers(BASE_LAYERS, []),
            restrictLayers(['trips'], BASE_LAYERS),
            restrictLayers(['components', 'theme'], ['units']),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/platform/expo/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES] }] },
  },
  {
    files: ['mobile/src/tracking/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'tracking/ holds pure functions only.' }] },
      ],
    },
  },
]);

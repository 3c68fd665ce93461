const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = ['**/dev/**', '**/test/**', 'react-native-web'];
const DEVICE_IMPORTS = ['**/device/**'];
const UI_IMPORTS = [
  '**/screens/**',
  '**/components/**',
  '**/navigation/**',
  '**/hooks/**',
  '**/App',
];
const REACT_AND_NATIVE_IMPORTS = ['react', 'react-*', '@react-*/**'];

/** Imports run one way: screens, store, storage and service interfaces, domain. */
const FORBIDDEN_IMPORTS_BY_LAYER = {
  'index.js': [],
  'src/**': DEVICE_IMPORTS,
  'src/{components,libs}/**': [...DEVICE_IMPORTS, '**/screens/**'],
  'src/store/**': [...DEVICE_IMPORTS, ...UI_IMPORTS, ...REACT_AND_NATIVE_IMPORTS],
  'src/storage/**': [...DEVICE_IMPORTS, ...UI_IMPORTS, ...REACT_AND_NATIVE_IMPORTS, '**/store/**'],
  'src/services/*': [...DEVICE_IMPORTS, ...UI_IMPORTS, '**/store/**', '**/storage/**'],
  'src/services/device/**': ['**/screens/**', '**/navigation/**', '**/store/**', '**/storage/**'],
  'src/domain/**': [
    ...UI_IMPORTS,
    ...['**/store/**', '**/storage/**', '**/services/**', '**/libs/**'],
    ...REACT_AND_NATIVE_IMPORTS,
    'zustand',
  ],
};

/** APIs that Node and Chromium have, and that Hermes lacks on at least one platform. */
const HERMES_RESTRICTED_PROPERTIES = [
  { property: 'formatToParts' },
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Intl', allowProperties: ['NumberFormat', 'DateTimeFormat', 'Collator'] },
].map(restriction => ({ ...restriction, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig(
  { ignores: ['build/', 'coverage/', 'android/', 'ios/Pods/', 'ios/build/', 'vendor/'] },
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['ios/**/*.js'], languageOptions: { globals: globals.browser, sourceType: 'script' } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'structuredClone'],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='moment'][arguments.length=0]",
          message: 'Read the time from the Clock service.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only code belongs in dev/.',
        },
      ],
    },
  },
  Object.entries(FORBIDDEN_IMPORTS_BY_LAYER).map(([layer, forbiddenImports]) => ({
    files: [layer],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...DEVELOPMENT_IMPORTS, ...forbiddenImports] },
      ],
    },
  })),
);

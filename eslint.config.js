import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

/** A layer of src/ imports only from the layers after it. */
const LAYERS = [
  'services',
  'App.js',
  'store.js',
  'navigation',
  'pages',
  'widgets',
  'hooks',
  'authentication',
  'actions',
  'sync',
  'selectors',
  'database',
  'reducers',
  'localization',
  'styles',
  'routes',
  'utilities',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: `src/${layer} imports only from the layers after it in LAYERS.`,
}));

const releaseZones = [
  { target: ['./index.js', './src', './functions'], from: ['./dev', './tests'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/src' },
  { target: './src', from: './functions/src' },
];

const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@bugsnag/*',
  '@env',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-incall-manager',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-vision-camera',
  'react-native-webrtc',
];

const RESTRICTED_STATEMENTS = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

const TEXT_PROP = '/^(subtitle|overline|note|hint)$|(label|title|message|placeholder)$/i';

/** Selects each string with a letter in it that a user would read. */
const LITERAL_TEXT_SELECTOR = [
  `JSXAttribute[name.name=${TEXT_PROP}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_PROP}]`,
  'JSXElement > JSXExpressionContainer',
]
  .flatMap(parent => [parent, `${parent} > :matches(ConditionalExpression, LogicalExpression)`])
  .flatMap(parent => [
    `${parent} > Literal[value=type(string)][value=/[a-z]/i]`,
    `${parent} > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]`,
  ])
  .join();

const TEST_FILES = ['**/*.test.js', 'tests/**'];

export default [
  { ignores: ['build/', 'coverage/', 'android/', 'ios/', 'src/generated/'] },
  plugins.stylistic,
  plugins.importX,
  ...configs.base.recommended,
  plugins.react,
  plugins.reactHooks,
  plugins.reactA11y,
  ...configs.react.recommended,
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
      globals: globals.node,
    },
    settings: { 'import-x/ignore': ['node_modules'], 'import-x/core-modules': ['@env'] },
    rules: {
      // Writes, retries and imports run in sequence on purpose, and Hermes supports for...of.
      'no-await-in-loop': 'off',
      'no-restricted-syntax': ['error', ...RESTRICTED_STATEMENTS],
      // Redux Toolkit reducers assign to an Immer draft.
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state', 'draft'] },
      ],
      // A component's styles are at the bottom of its file.
      'no-use-before-define': ['error', { variables: false }],
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-rename-default': 'off',
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...releaseZones] }],
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/prefer-default-export': 'off',
      // React Native's `role` and `autoFocus` props are not DOM attributes.
      'jsx-a11y/aria-role': ['error', { ignoreNonDOM: true }],
      'jsx-a11y/no-autofocus': ['error', { ignoreNonDOM: true }],
      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/jsx-filename-extension': 'off',
      'react/jsx-props-no-spreading': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react/react-in-jsx-scope': 'off',
      // React 19 ignores propTypes and defaultProps.
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      // These browser globals share a name with a React Native export, and hide a missing import.
      'no-restricted-globals': ['error', 'Image', 'Keyboard', 'StyleSheet', 'Text', 'window'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: NATIVE_LIBRARIES, message: 'Import native libraries only in src/services/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/pages/**', 'src/widgets/**'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        ...RESTRICTED_STATEMENTS,
        { selector: LITERAL_TEXT_SELECTOR, message: 'Get user-visible text from t().' },
      ],
    },
  },
  {
    files: ['dev/**', 'scripts/**', 'benchmarks/**', '*.config.{js,cjs}', ...TEST_FILES],
    rules: {
      'no-console': 'off',
      'import-x/no-extraneous-dependencies': [
        'error',
        { packageDir: ['.', './functions', './functions/domain'] },
      ],
      'import-x/no-relative-packages': 'off',
      'import-x/no-restricted-paths': 'off',
    },
  },
  { files: ['dev/**', 'tests/browser/**'], languageOptions: { globals: globals.browser } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];

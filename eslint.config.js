const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED = ['index.ts', '{app,components,constants,hooks,lib,modules}/**/*.{ts,tsx}'];

const VERDICT_WORDS =
  '/\\b(absent|caused|trigger(s|ed)?|linked|better|worse|improve[sd]?|normal|scores?|rank(s|ed)?|streaks?|percent(age)?|p-value|calm day|did not happen)\\b/i';

/** Imports run one way, and nothing that ships imports what is only for development. */
function forbidImports(files, folders, packages = []) {
  const forbidden = [...folders, 'dev', 'test', 'scripts'].join('|');
  const patterns = [
    { regex: `^(\\.\\.?/)+(${forbidden})/`, message: 'See "Layers" in docs/architecture.md.' },
    ...packages.map((regex) => ({ regex, message: 'Native calls belong in a …Device.ts file.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const ABOVE_LIB = ['app', 'components', 'constants', 'hooks', 'modules'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'test-results', '**/.expo', 'android', 'ios'] },
  { rules: { curly: ['error', 'multi-line'] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },

  forbidImports(SHIPPED, []),
  forbidImports(['app/**'], ['modules']),
  forbidImports(['components/**'], ['app', 'modules']),
  forbidImports(['hooks/**', 'constants/**'], ['app', 'components', 'modules']),
  forbidImports(['lib/**'], ABOVE_LIB, ['^@?(react|expo)', 'Device$']),
  forbidImports(['lib/**/*Device.ts'], ABOVE_LIB),

  {
    files: SHIPPED,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map((name) => ({
          name,
          message: 'Daylark makes no network calls.',
        })),
        { name: '__DEV__', message: 'Hand it in from the dev entry.' },
        { name: 'crypto', message: 'Hermes lacks it. Use the newId service.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'fetch',
          'downloadFileAsync',
          'createDownloadTask',
          'upload',
          'createUploadTask',
          'getExpoPushTokenAsync',
          'getDevicePushTokenAsync',
        ].map((property) => ({ property, message: 'Daylark makes no network calls.' })),
        ...[
          'toSorted',
          'groupBy',
          'Segmenter',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
        ].map((property) => ({
          property,
          message: 'Node has it, so tests pass, but Hermes does not.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="expo/fetch"]',
          message: 'Daylark makes no network calls.',
        },
        {
          selector: `Literal[value=${VERDICT_WORDS}], JSXText[value=${VERDICT_WORDS}], TemplateElement[value.raw=${VERDICT_WORDS}]`,
          message: 'Daylark gives counts and averages, never a verdict. See docs/not-recorded.md.',
        },
      ],
    },
  },
]);

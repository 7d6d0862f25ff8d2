const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const LAYERS = ['app', 'components', 'ui', 'i18n', 'store', 'platform', 'core', 'server'];
const BELOW_COMPONENTS = ['ui', 'i18n', 'store', 'platform', 'core'];
/** The folders of components/shared/, lowest first. Each may import those before it. */
const SHARED = [
  'state',
  'layout',
  'task',
  'fields',
  'filter',
  'editor',
  'project-form',
  'files',
  'quick-add',
  'batch',
  'account',
  'deleted',
];
const TESTS = ['**/*.test.ts', '**/testing/**', 'e2e/**', 'native-tests/**', 'bench/**'];

/** Lets a layer import only itself and the named layers. */
function layer(name, allowed, morePatterns = [], folder = name) {
  const barred = LAYERS.filter((other) => other !== name && !allowed.includes(other));
  const patterns = [
    { regex: `^(@/|(\\.\\./)+)(${barred.join('|')})/`, message: `${name}/ may import only: ${allowed.join(', ')}.` },
    { group: ['dayjs/plugin/timezone'], message: 'It fails on Hermes. Use core/time/zone.' },
    ...morePatterns,
  ];
  return { files: [`${folder}/**`], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const foldersIn = (path) =>
  readdirSync(`${__dirname}/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

/** Lets a folder of components/ import only its own files and the named folders of components/shared/. */
function componentFolder(folder, shared) {
  const allowed = [folder, ...shared.map((name) => `shared/${name}`)];
  const patterns = [
    {
      regex: `^@/components/(?!(${allowed.join('|')})/)`,
      message: `Only these may be imported: ${allowed.join(', ')}.`,
    },
    { regex: '^\\.\\./', message: 'Import from other folders with @/, so that the direction can be checked.' },
  ];
  return layer('components', BELOW_COMPONENTS, patterns, `components/${folder}`);
}

const missingOnHermes = [
  ...['toSorted'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((rule) => ({ ...rule, message: 'Hermes lacks it.' }));

const platformCheck = { object: 'Platform', message: 'Put what differs into platform/, with a .web.ts twin.' };
// styled-components hands these to a phone as they are, and only a browser understands them.
const browserCss = {
  selector: 'TaggedTemplateExpression TemplateElement[value.raw=/gap: \\S+ [^;\\s]+;|\\d(r?em|vh|vw)\\b|calc\\(/]',
  message: 'Phones take one length per gap, and only px and %.',
};
const ambient = [
  { object: 'Date', property: 'now' },
  { object: 'Math', property: 'random' },
].map((rule) => ({ ...rule, message: 'core/ takes the clock and ids as arguments.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results', 'data', '**/*.local.*'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  // The type checker finds missing modules and names, and knows the bundler's extensions.
  {
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  layer('app', ['components', ...BELOW_COMPONENTS]),
  layer('components', BELOW_COMPONENTS, [{ group: ['@/components/*', '../*'], message: 'Add this folder to SHARED.' }]),
  componentFolder('shell', SHARED),
  ...foldersIn('components/screens').map((name) => componentFolder(`screens/${name}`, SHARED)),
  ...SHARED.map((name, index) => componentFolder(`shared/${name}`, SHARED.slice(0, index))),
  layer('ui', ['i18n', 'platform']),
  layer('i18n', ['core']),
  layer('store', ['platform', 'core']),
  layer('platform', []),
  layer('server', ['core']),
  layer('core', [], [{ regex: '^(react|expo|node:|zustand)', message: 'core/ has no React, Expo or I/O.' }]),
  {
    files: ['{i18n,store,platform}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes, ...ambient] },
  },
  {
    files: ['{app,components,ui}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes, platformCheck],
      'no-restricted-syntax': ['error', browserCss],
      'react/jsx-no-literals': ['error', { noStrings: false }],
    },
  },
  { files: ['scripts/**', 'bench/**', 'e2e/**', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['native-tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE = 'apps/mobile';
const TESTS = ['**/*.test.{ts,tsx}', `${MOBILE}/{e2e,test,jest}/**`];
const UNTYPED = [...TESTS, '**/*.{js,cjs,mjs}', '**/*.config.ts', `${MOBILE}/{scripts,plugins}/**`];
const PHONE_CODE = [`${MOBILE}/{app,src}/**`, 'packages/{shared,core}/src/**'];
const NODE_ONLY = [...TESTS, 'packages/core/src/testing/**'];

const banned = (regex, message) => ({ regex, message });
const otherPackages = (...allowed) =>
  banned(
    `^@pouch/(?!(${allowed.join('|')})/)|^(\\.\\./)+(apps|packages|server)/`,
    'Imports run mobile → core → shared and api-spec, and server → shared.',
  );
const onPhone = [
  banned('^node:', 'This code runs on the phone.'),
  banned('^(lucide-react-native|date-fns)$', 'Import one file: Metro bundles the whole index.'),
];
const inApp = [otherPackages('core', 'shared'), ...onPhone];
const layersAbove = (...layers) =>
  banned(`(^|/)(${layers.join('|')})/`, 'Imports run domain → patterns → layout → ui.');
const importRule = (files, ...patterns) => ({
  files: [files],
  ignores: NODE_ONLY,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const notInHermes = (target) => ({ ...target, message: 'Hermes lacks this.' });
const hermesGaps = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'AbortSignal', property: 'timeout' },
].map(notInHermes);

export default typescript.config(
  {
    ignores: [
      '**/{dist,.expo,.data,test-results,playwright-report}/',
      `${MOBILE}/{ios,android}/`,
      'packages/api-spec/src/paths.ts',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: UNTYPED,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: [`${MOBILE}/{app,src}/**/*.{ts,tsx}`], extends: [reactHooks.configs.flat.recommended] },

  importRule(
    'packages/shared/src/**',
    otherPackages('shared'),
    ...onPhone,
    banned('^react', 'Rules are pure.'),
  ),
  importRule(
    'packages/core/src/**',
    otherPackages('shared', 'api-spec'),
    ...onPhone,
    banned('^(react-native|expo)', 'Core takes the platform as a Device.'),
  ),
  importRule('server/src/**', otherPackages('shared')),
  importRule(`${MOBILE}/{app,src}/**`, ...inApp),
  importRule(
    `${MOBILE}/src/components/ui/**`,
    ...inApp,
    layersAbove('layout', 'patterns', 'domain'),
  ),
  importRule(`${MOBILE}/src/components/layout/**`, ...inApp, layersAbove('patterns', 'domain')),
  importRule(`${MOBILE}/src/components/patterns/**`, ...inApp, layersAbove('domain')),
  {
    files: [`${MOBILE}/app/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name=/^(className|style)$/]',
          message: 'Routes carry no styling.',
        },
      ],
    },
  },
  {
    files: PHONE_CODE,
    ignores: [...NODE_ONLY, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', notInHermes({ name: 'crypto' })],
      'no-restricted-properties': ['error', ...hermesGaps],
    },
  },
  {
    files: ['packages/{shared,core}/src/**'],
    ignores: NODE_ONLY,
    rules: {
      'no-restricted-properties': [
        'error',
        ...hermesGaps,
        { object: 'Date', property: 'now', message: 'The clock is passed in.' },
      ],
    },
  },
);

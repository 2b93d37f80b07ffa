import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const only = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const ban = (regex, message) => ({ regex, message });

const noServer = ban('(^|/)server/', 'Only the server may import server code.');
const noApp = ban('(^|/)mobile/|^@/|^react|^expo', 'Only the app may import app code.');
const coreByName = ban('^(\\.\\./)+core/', 'Import core as @govproc/core/<topic>.');
const noRoutes = ban('^(\\.\\./)+app/', 'Nothing imports a route file.');
const noFeatures = ban('(^@|\\.)/features', 'Shared app code cannot depend on a feature.');
const leaving = (depth) =>
  ban(`^(\\.\\./){${depth}}`, 'Leave a feature through the @/ alias, not a relative path.');
const inApp = [noServer, coreByName, noRoutes];

// Node and Chromium have these, so no test would notice. tsc refuses anything after ES2023.
const notInHermes = [
  ...['toSorted', 'formatRange'].map((property) => ({ property })),
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((missing) => ({ ...missing, message: 'Hermes lacks it.' }));

export default defineConfig([
  globalIgnores(['dist', '.cache', '.data', 'test-results', 'mobile/{.expo,android,ios}']),
  { files: ['mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.{js,ts}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**'],
    // tsc checks these, without parsing every dependency a second time.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  only(['core/**'], noServer, noApp, ban('^node:', 'core does no I/O and runs on the phone.')),
  {
    files: ['core/**', 'mobile/{app,src}/**'],
    ignores: ['**/*.{test,web}.{ts,tsx}', '**/testing/**'],
    rules: { 'no-restricted-properties': ['error', ...notInHermes] },
  },
  {
    files: ['core/{appointments,cases,catalog,forms}/index.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration',
          message:
            'Name each export: with *, the phone builds every schema before its first screen.',
        },
      ],
    },
  },
  only(['server/**'], noApp, coreByName),
  only(['mobile/app/**'], ...inApp),
  only(['mobile/src/*/**'], ...inApp, noFeatures),
  only(['mobile/src/features/*/*'], ...inApp, leaving(1)),
  only(['mobile/src/features/*/*/**'], ...inApp, leaving(2)),
  {
    files: ['mobile/{app,src}/**'],
    ignores: ['mobile/src/theme/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a theme colour.' },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Translate this text.' },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone refuses text outside <Text>, even a space.',
        },
      ],
    },
  },
]);

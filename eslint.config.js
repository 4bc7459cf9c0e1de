const reactNative = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const dataInternals = {
  group: ['@haulbook/data/*', '**/Data/**'],
  message: "Import '@haulbook/data' itself.",
};

const serverImports = [
  dataInternals,
  {
    group: ['@haulbook/app', '@app/*', '**/App/**'],
    message: 'The server never imports the app.',
  },
];

const appImports = [
  dataInternals,
  {
    group: ['@haulbook/server', '@haulbook/server/*', '**/packages/**'],
    message: 'The app never imports the server.',
  },
  {
    regex: '^@app/features/[^/]+/',
    message: 'Reach another feature through its entry file.',
  },
];

module.exports = [
  { ignores: ['**/dist/', 'App/android/', 'App/ios/', '**/test-results/'] },
  ...reactNative,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      curly: 'off',
      'no-void': ['error', { allowAsStatement: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?react', '^@?\\w'],
            ['^@haulbook/'],
            ['^@app/'],
            ['^\\.\\.'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['Data/**'],
    rules: forbid({
      regex: '^(react|@react|fastify|kysely|node:|@app/|@haulbook/)',
      message: 'Data holds schemas and pure rules: no React, HTTP or storage.',
    }),
  },
  { files: ['packages/server/**'], rules: forbid(...serverImports) },
  {
    files: ['packages/server/src/features/*/*.ts'],
    rules: forbid(...serverImports, {
      regex: '^\\.\\./[^./][^/]*/',
      message: 'Reach another feature through its entry file.',
    }),
  },
  {
    files: ['App/app/**'],
    ignores: ['**/*.test.{ts,tsx}', 'App/app/testing/**'],
    rules: forbid(...appImports),
  },
];

const onNode = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages ship as ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(uuid|@noble|cookie)/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...onNode, displayName: 'data', rootDir: 'Data' },
    {
      ...onNode,
      displayName: 'server',
      rootDir: 'packages/server',
      // These need the server that `npm run test:postgres` starts.
      testPathIgnorePatterns: process.env.TEST_DATABASE_URL
        ? []
        : ['\\.postgres\\.test\\.ts$'],
    },
    ...require('./App/jest/projects'),
  ],
};

// Runs the server's tests on a private PostgreSQL server. Arguments go to Jest.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { withPostgres } = require('./private-postgres.cjs');

async function runTests(url) {
  const jest = spawn(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      ...process.argv.slice(2),
      '--selectProjects=server',
    ],
    { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: url } },
  );
  // Outlive Jest, to stop the server and delete its files.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => jest.kill(signal));
  const [code] = await once(jest, 'exit');
  return code ?? 1;
}

withPostgres(runTests).then(
  code => process.exit(code),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);

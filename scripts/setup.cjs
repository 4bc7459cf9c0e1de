// Installs, then builds the named parts, skipping whatever is up to date.
// It runs before anything is installed, so it uses only Node's own modules.
const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '..');
const WORKSPACES = { server: 'packages/server', app: 'App' };
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios)$/;

function npm(folder, ...args) {
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...args, '--global=false'],
    {
      cwd: path.join(root, folder),
      stdio: 'inherit',
      env: { ...process.env, HAULBOOK_SETTING_UP: '1' },
    },
  );
  if (status !== 0) {
    console.error(`Set-up stopped, because "npm ${args.join(' ')}" failed.`);
    process.exit(1);
  }
}

function read(file) {
  const full = path.join(root, file);
  return fs.existsSync(full) ? fs.readFileSync(full, 'utf8') : undefined;
}

/** npm writes its own record of the tree last, so a broken install has none. */
function isInstalled() {
  const record = read('node_modules/.package-lock.json');
  if (!record) return false;
  const installed = JSON.parse(record).packages;
  return Object.entries(JSON.parse(read('package-lock.json')).packages).every(
    ([name, { version, optional }]) =>
      !name.includes('node_modules/') ||
      (name in installed ? installed[name].version === version : optional),
  );
}

function sourceFiles(folder) {
  return fs
    .readdirSync(path.join(root, folder), { withFileTypes: true })
    .filter(entry => !NOT_SOURCE.test(entry.name))
    .flatMap(entry => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(file) : [file];
    });
}

function build(part) {
  const workspace = WORKSPACES[part];
  const hash = createHash('sha256');
  const sources = [workspace, 'Data'].flatMap(sourceFiles);
  for (const file of ['package.json', 'package-lock.json', ...sources])
    hash.update(file).update(fs.readFileSync(path.join(root, file)));
  const fingerprint = hash.digest('hex');

  const stamp = path.join(workspace, 'dist', '.sources');
  if (read(stamp) === fingerprint) return;
  console.log(`Building the ${part}…`);
  npm(workspace, 'run', '--silent', 'build');
  fs.writeFileSync(path.join(root, stamp), fingerprint);
}

// The install below runs this script again, as the package's `prepare` step.
if (process.env.HAULBOOK_SETTING_UP) process.exit();

if (!isInstalled()) {
  console.log('Installing dependencies. The first time takes a few minutes…');
  npm('.', 'ci', '--include=dev', '--no-audit', '--no-fund');
}
process.argv.slice(2).forEach(build);

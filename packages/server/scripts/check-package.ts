// Installs Haulbook outside the checkout, as a user would, and tries it there.
// It takes the tarball from `npm pack`, or with --git this checkout's last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { pdfPages } from '../src/pdf/testing';
import { seedFirm, startServerProcess } from '../src/testing/processes';

const checkout = path.join(__dirname, '../../..');
const scratch = mkdtempSync(path.join(tmpdir(), 'haulbook-package-'));

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

function pack() {
  npm(checkout, 'pack', '--pack-destination', scratch);
  return path.join(scratch, readdirSync(scratch)[0]);
}

async function check() {
  const source = process.argv.includes('--git')
    ? `git+${pathToFileURL(checkout)}`
    : pack();
  npm(scratch, 'install', '--prefix', scratch, source);
  const command = path.join(scratch, 'node_modules/.bin/haulbook');
  assert.match(execFileSync(command, ['--help']).toString(), /backup/);

  const settings = { HAULBOOK_DATA: path.join(scratch, 'data') };
  const firm = await seedFirm(settings);
  const server = await startServerProcess(command, settings);
  try {
    const get = async address => {
      const response = await fetch(server.origin + address);
      assert.equal(response.status, 200, address);
      return response.text();
    };
    await get('/openapi.json');
    await get(/<script[^>]+src="([^"]+)"/.exec(await get('/'))[1]);

    const admin = server.as(firm.admin);
    const { id } = await admin.createShipment({ body: firm.booking() });
    const [label] = await pdfPages(await admin.getShipmentLabel({ id }));
    assert.match(label, /DEL000001/);
  } finally {
    assert.equal(await server.stop(), 0, server.output);
  }
  console.log('The installed command serves the API, the app and PDFs.');
}

check().finally(() => rmSync(scratch, { recursive: true, force: true }));

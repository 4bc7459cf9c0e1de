import { readdirSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(__dirname, 'fonts');

/** The font packages hold nine weights each, so a build ships its own copies. */
export const fontFiles = readdirSync(folder)
  .filter(name => name.endsWith('.ttf'))
  .map(name => path.join(folder, name));

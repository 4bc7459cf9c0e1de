#!/usr/bin/env node
import { program } from 'commander';

import { description, version } from '../../../../package.json';
import { readConfig } from '../config';

import { serve } from './serve';

const settings = () => readConfig(process.env);

program.name('haulbook').description(description).version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the app')
  .action(() => serve(settings()));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

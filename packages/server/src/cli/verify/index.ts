import type { Config } from '../../config';
import { openExisting, using } from '../../db/open';
import { showProgress } from '../progress';

import { findFaults } from './faults';

export async function verify(config: Config) {
  const faults = await using(openExisting(config), database =>
    findFaults(database, showProgress('Verifying')),
  );
  for (const fault of faults) console.log(fault);
  if (faults.length > 0)
    throw new Error('Some stored figures disagree with the records.');
  console.log('Every stored balance and counter agrees with the records.');
}

import { isIPv6 } from 'node:net';

import { RESET_LINK_HOURS } from '@haulbook/data';

import type { Config } from '../config';
import { openExisting, using } from '../db/open';
import { createResetLink } from '../features/auth';

export async function resetPassword(config: Config, email: string) {
  const host = isIPv6(config.host) ? `[${config.host}]` : config.host;
  const link = await using(openExisting(config), database =>
    createResetLink(
      {
        database,
        config,
        now: () => new Date().toISOString(),
        publicUrl: () => config.publicUrl ?? `http://${host}:${config.port}`,
      },
      email,
    ),
  );
  console.log(
    `This link works once, within ${RESET_LINK_HOURS} hours:\n${link}`,
  );
}

import type { Instant } from '@haulbook/data';

import type { Config } from '../config';
import type { Database } from '../db';

/** What every part of a running server shares. */
export interface ServerContext {
  database: Database;
  config: Config;
  /** The one clock, so that tests and the demo can move it. */
  now(): Instant;
  /** With no slash at the end. Known only once the server listens. */
  publicUrl(): string;
}

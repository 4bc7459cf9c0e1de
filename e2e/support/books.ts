import { todayIn } from '@haulbook/data';

import { billingFor } from '../../packages/server/src/testing';

export const todayOf = firm => todayIn(firm.org.timeZone, new Date());

/** The server's clock runs in these tests, so the books are dated by the real day. */
export const booksOf = firm => billingFor(firm, todayOf(firm));

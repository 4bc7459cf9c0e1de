import { NO_MONEY } from '../core';
import { leftToCollect, takesCollections } from '../payments';

import type { BookingInput } from './inputs';

/** What a new booking has to collect, before anything is paid or invoiced. */
export const toCollectOnBooking = (
  { paymentMode, freight }: Pick<BookingInput, 'paymentMode' | 'freight'>,
  taxRatePct: string,
) =>
  takesCollections({ paymentMode, status: 'BOOKED' })
    ? leftToCollect({
        freight,
        taxRatePct,
        collected: NO_MONEY,
        invoiceBalance: null,
      })
    : null;

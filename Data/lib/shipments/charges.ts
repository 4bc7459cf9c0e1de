import { NO_MONEY } from '../core';
import { leftToCollect, takesCollections } from '../payments';

import type { BookingInput } from './inputs';
import type { Shipment } from './schema';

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

/** What was never invoiced. A draft doesn't count, since it may yet be deleted. */
export const freightForReturn = ({
  freight,
  invoiceId,
  invoice,
}: Pick<Shipment, 'freight' | 'invoiceId' | 'invoice'>) =>
  invoiceId && invoice?.status !== 'DRAFT' ? NO_MONEY : freight;

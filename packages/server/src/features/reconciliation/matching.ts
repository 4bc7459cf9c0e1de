import type { Api, RouteRequest } from '@haulbook/data';

import { newId, type Store } from '../../db';
import { writeAuditEntry } from '../../http';
import { allocatePayment, paymentSubject } from '../payments';

/** Each payment gets the audit entry that allocating it alone would give it. */
export async function matchPayments(
  store: Store,
  { body }: RouteRequest<Api['matchPayments']>,
) {
  for (const { paymentId: id, ...allocations } of body.matches) {
    const before = await paymentSubject.read(store, id);
    const after = await allocatePayment(store, { id, body: allocations });
    await writeAuditEntry(store, 'allocatePayment', paymentSubject, {
      before,
      after,
    });
  }
  return {
    id: newId(),
    paymentIds: body.matches.map(({ paymentId }) => paymentId),
  };
}

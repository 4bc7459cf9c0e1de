import { auditSubject } from '../../http';

import { getPayment } from './queries';

export const paymentSubject = auditSubject({
  read: getPayment,
  label: ({ partyName, amount }) => `${partyName}, ${amount}`,
  fields: [
    'direction',
    'date',
    'amount',
    'method',
    'reference',
    'waybill',
    'refunded',
    'unallocated',
    'reversedOn',
    'reverseReason',
  ],
});

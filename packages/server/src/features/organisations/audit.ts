import { auditSubject } from '../../http';

import { getOrganisation } from './queries';

export const ORGANISATION = auditSubject({
  read: getOrganisation,
  label: org => org.name,
  fields: [
    'name',
    'currency',
    'taxRatePct',
    'invoicePrefix',
    'nextInvoiceNo',
    'volumetricDivisor',
    'country',
    'timeZone',
    'address',
    'taxId',
  ],
});

import {
  type AllocateInput,
  conflict,
  fromHundredths,
  invalid,
  notFound,
  PAYMENT_SIDES,
  planAllocations,
  toHundredths,
} from '@haulbook/data';

import type { Store } from '../../db';
import {
  openDocuments,
  type StoredDocument,
  toAllocatable,
} from '../documents';

import { payFrom, saveMovements, type StoredPayment } from './movements';
import { advancesOf } from './queries';

function checkPayable({ status, number }: StoredDocument) {
  if (status === 'DRAFT') {
    throw conflict('DOCUMENT_NOT_OPEN', 'Issue the draft before it is paid');
  }
  if (status === 'VOID') {
    throw conflict('DOCUMENT_NOT_OPEN', `${number} is void`);
  }
}

async function namedDocuments(
  store: Store,
  { partyId, direction }: StoredPayment,
  { allocations }: AllocateInput,
) {
  const { docType, partyKind } = PAYMENT_SIDES[direction];
  const rows = await store.getAll(
    'documents',
    allocations?.map(({ docId }) => docId) ?? [],
    'Invoice or bill',
  );
  rows.forEach((row, index) => {
    if (row.partyId !== partyId) {
      throw invalid(
        `allocations.${index}.docId`,
        `${row.number ?? 'The draft'} is not this ${partyKind.toLowerCase()}’s`,
      );
    }
    if (allocations?.[index]?.docType !== docType) {
      throw invalid(`allocations.${index}.docType`, `Use ${docType}`);
    }
    checkPayable(row);
  });
  return rows;
}

export async function allocate(
  store: Store,
  payment: StoredPayment,
  request: AllocateInput,
) {
  // A waiting receipt goes elsewhere only when a person says where.
  const autoAllocate = request.autoAllocate && !payment.waiting;
  const named = await namedDocuments(store, payment, request);
  const others = autoAllocate
    ? await openDocuments(store)
        .selectAll()
        .where('docType', '=', PAYMENT_SIDES[payment.direction].docType)
        .where('partyId', '=', payment.partyId)
        .execute()
    : [];
  const byId = new Map([...others, ...named].map(row => [row.id, row]));
  const plan = planAllocations(
    fromHundredths(payment.unallocated),
    [...byId.values()].map(toAllocatable),
    { ...request, autoAllocate },
    store.org,
  );
  await saveMovements(
    store,
    plan.map(({ docId, amount }) => {
      const document = byId.get(docId);
      if (!document) throw notFound('Invoice or bill');
      return { payment, document, amount: toHundredths(amount) };
    }),
  );
}

export async function applyAdvances(store: Store, document: StoredDocument) {
  checkPayable(document);
  if (document.open === 0) {
    throw conflict('ALREADY_PAID', `${document.number} is already paid`);
  }
  const advances = await advancesOf(store, document)
    .selectAll()
    .orderBy('date')
    .orderBy('seq')
    .execute();
  if (advances.length === 0) {
    throw conflict('NO_ADVANCE', 'There is no advance left to use');
  }
  await payFrom(store, document, advances);
}

import { sql } from 'kysely';

import {
  addDays,
  type Api,
  checkNotFuture,
  conflict,
  foldForSearch,
  type RouteRequest,
} from '@haulbook/data';

import type { Store } from '../../db';
import {
  blankDocument,
  getDocument,
  postDocument,
  postedColumns,
  voidDocument,
} from '../documents';
import { requireActiveParty } from '../parties';
import { applyAdvances } from '../payments';

import { getVendorBill } from './queries';

export async function createVendorBill(
  store: Store,
  { body }: RouteRequest<Api['createVendorBill']>,
) {
  const { vendorId, billNo, date, amount, manifestId = null } = body;
  const vendor = await requireActiveParty(
    store,
    vendorId,
    'VENDOR',
    'vendorId',
  );
  checkNotFuture('date', date, store.today);
  if (manifestId) await store.get('manifests', manifestId, 'Manifest');
  const repeat = await store
    .from('documents')
    .select('number')
    .where('docType', '=', sql.lit('VENDOR_BILL'))
    .where('status', '<>', sql.lit('VOID'))
    .where('partyId', '=', vendorId)
    .where('searchNumber', '=', foldForSearch(billNo))
    .executeTakeFirst();
  if (repeat) {
    throw conflict(
      'NUMBER_TAKEN',
      `Bill ${repeat.number} from ${vendor.name} is already entered`,
    );
  }
  const row = {
    ...(await blankDocument(store, 'VENDOR_BILL', vendorId)),
    ...postedColumns(store, 'VENDOR_BILL', {
      number: billNo,
      date,
      dueDate: addDays(date, vendor.creditDays),
      subtotal: amount,
      total: amount,
    }),
    manifestId,
  };
  await store.insert('documents', row);
  await postDocument(store, row);
  return getVendorBill(store, row.id);
}

export async function updateVendorBill(
  store: Store,
  { id, body }: RouteRequest<Api['updateVendorBill']>,
) {
  const row = await getDocument(store, 'VENDOR_BILL', id);
  if (row.status === 'VOID') {
    throw conflict('ALREADY_VOID', `${row.number} is void`);
  }
  if (body.manifestId)
    await store.get('manifests', body.manifestId, 'Manifest');
  await store.patch('documents', row, body);
  return getVendorBill(store, id);
}

export async function voidVendorBill(
  store: Store,
  { id, body }: RouteRequest<Api['voidVendorBill']>,
) {
  const row = await getDocument(store, 'VENDOR_BILL', id);
  await voidDocument(store, row, body.reason);
  return getVendorBill(store, id);
}

export async function applyAdvanceToVendorBill(
  store: Store,
  { id }: { id: string },
) {
  await applyAdvances(store, await getDocument(store, 'VENDOR_BILL', id));
  return getVendorBill(store, id);
}

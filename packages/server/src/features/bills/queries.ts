import {
  type Api,
  type BillStatus,
  fromHundredths,
  type RouteRequest,
  type VendorBill,
  type VendorBillDetail,
} from '@haulbook/data';

import { mapPage, type Store } from '../../db';
import {
  getDocument,
  pageDocuments,
  type StoredDocument,
  toAllocatable,
} from '../documents';
import { loadPartyNames } from '../parties';
import { settlementOf } from '../payments';

function toBill(row: StoredDocument, vendorName: string): VendorBill {
  const { number, date, dueDate, balance } = toAllocatable(row);
  return {
    id: row.id,
    vendorId: row.partyId,
    vendorName,
    billNo: number,
    status: row.status as BillStatus,
    date,
    dueDate,
    postedOn: row.postedOn ?? date,
    amount: fromHundredths(row.total),
    paidAmount: fromHundredths(row.paid),
    balance,
    manifestId: row.manifestId,
    voidedAt: row.voidedAt,
    voidReason: row.voidReason,
    createdAt: row.createdAt,
  };
}

export async function getVendorBill(
  store: Store,
  id: string,
): Promise<VendorBillDetail> {
  const row = await getDocument(store, 'VENDOR_BILL', id);
  const vendor = await store.get('parties', row.partyId, 'Vendor');
  const manifest = row.manifestId
    ? await store.get('manifests', row.manifestId, 'Manifest')
    : null;
  return {
    ...toBill(row, vendor.name),
    manifestNumber: manifest && manifest.number,
    manifestCost: manifest && fromHundredths(manifest.vendorCost),
    ...(await settlementOf(store, row)),
  };
}

export async function listVendorBills(
  store: Store,
  { query }: RouteRequest<Api['listVendorBills']>,
) {
  const rows = await pageDocuments(store, 'VENDOR_BILL', {
    ...query,
    partyId: query.vendorId,
    number: query.billNo,
  });
  const nameOf = await loadPartyNames(
    store,
    rows.items.map(row => row.partyId),
  );
  return mapPage(rows, row => toBill(row, nameOf(row.partyId)));
}

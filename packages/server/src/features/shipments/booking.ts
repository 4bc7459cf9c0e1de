import {
  believedEventTime,
  type BookingInput,
  conflict,
  type PackageLine,
  type Shipment,
  statusInWords,
  toCollectOnBooking,
  todayIn,
  toGrams,
  toHundredths,
  waybillOf,
  weighPackages,
} from '@haulbook/data';

import {
  type BranchRow,
  newId,
  type NewRow,
  type ShipmentRow,
  type Store,
} from '../../db';
import { requireActiveParty } from '../parties';

import { toSummary } from './describe';
import { invoiceOf, toEvent } from './detail';

export function packageColumns(store: Store, packages: PackageLine[]) {
  const totals = weighPackages(packages, store.org.volumetricDivisor);
  return {
    packages: JSON.stringify(packages),
    pieces: totals.pieces,
    actualGrams: toGrams(totals.actualWeightKg),
    chargeableGrams: toGrams(totals.chargeableWeightKg),
  };
}

async function requireReturnable(store: Store, id: string) {
  const row = await store.get('shipments', id, 'Returned shipment');
  if (row.status !== 'RETURNED') {
    throw conflict(
      'NOT_RETURNED',
      `${row.waybill} is ${statusInWords(row.status)}, not returned`,
    );
  }
  if (row.returnId) {
    const { waybill } = await store.get('shipments', row.returnId, 'Return');
    throw conflict(
      'RETURN_BOOKED',
      `The return of ${row.waybill} is already booked as ${waybill}`,
    );
  }
  return row;
}

/** Freight that the return carries comes off any draft, so that it is billed once. */
async function linkReturn(
  store: Store,
  returned: ShipmentRow,
  { id, freight }: NewRow<'shipments'>,
) {
  const invoice = await invoiceOf(store, returned);
  const takesOver = invoice?.status === 'DRAFT' && freight >= returned.freight;
  await store.patch('shipments', returned, {
    returnId: id,
    ...(takesOver && { invoiceId: null }),
  });
}

async function checkIdIsFree(store: Store, id: string) {
  const taken = await store.find('shipments', id);
  if (taken) {
    throw conflict('ID_TAKEN', `This is already booked as ${taken.waybill}`);
  }
}

/** The busiest write, so its answer is built from what is in hand. */
export async function createShipment(
  store: Store,
  { body }: { body: BookingInput },
): Promise<Shipment> {
  if (body.id) await checkIdIsFree(store, body.id);
  const customer = await requireActiveParty(
    store,
    body.customerId,
    'CUSTOMER',
    'customerId',
  );
  const [origin, destination] = (await store.getAll(
    'branches',
    [body.originBranchId, body.destBranchId],
    'Branch',
  )) as [BranchRow, BranchRow];
  const returned = body.returnOfId
    ? await requireReturnable(store, body.returnOfId)
    : null;

  const { at, claimedAt } = believedEventTime(body.at, store.now);
  const serial = await store.takeSerial('nextWaybillNo');
  const row: NewRow<'shipments'> = {
    id: body.id ?? newId(),
    serial,
    waybill: waybillOf(origin.code, serial),
    customerId: customer.id,
    consignor: JSON.stringify(body.consignor),
    consignee: JSON.stringify(body.consignee),
    originBranchId: origin.id,
    destBranchId: destination.id,
    currentBranchId: origin.id,
    serviceType: body.serviceType,
    paymentMode: body.paymentMode,
    declaredValue: toHundredths(body.declaredValue),
    freight: toHundredths(body.freight),
    ...packageColumns(store, body.packages),
    status: 'BOOKED',
    short: 0,
    pickupId: null,
    sheetId: null,
    manifestId: null,
    invoiceId: null,
    returnOfId: returned && returned.id,
    returnId: null,
    eventCount: 1,
    bookedOn: at === store.now ? store.today : todayIn(store.org.timeZone, at),
    movedAt: at,
    createdAt: at,
    updatedAt: store.now,
  };
  const event: NewRow<'shipmentEvents'> = {
    shipmentId: row.id,
    number: 1,
    status: 'BOOKED',
    branchId: origin.id,
    at,
    claimedAt,
    userId: store.user.id,
    note: returned ? `Return of ${returned.waybill}` : '',
    receiverName: null,
  };
  await store.insert('shipments', row);
  await store.insert('shipmentEvents', event);
  if (returned) await linkReturn(store, returned, row);

  const names = {
    branch: (id: string) => (id === origin.id ? origin : destination),
    customerName: () => customer.name,
  };
  const toCollect = toCollectOnBooking(body, store.org.taxRatePct);
  return {
    events: [toEvent({ userName: store.user.name, ...event }, names)],
    pickup: null,
    sheet: null,
    manifest: null,
    invoice: null,
    returnOf: returned && { id: returned.id, waybill: returned.waybill },
    returnedBy: null,
    ...toSummary(store, row, names, toCollect),
  };
}

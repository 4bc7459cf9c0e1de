import {
  type Api,
  conflict,
  foldForSearch,
  forbidden,
  type RouteRequest,
} from '@haulbook/data';

import { newId, type NewRow, type Store, toBit } from '../../db';

import { toParty } from './queries';

export async function createParty(
  store: Store,
  { body }: RouteRequest<Api['createParty']>,
) {
  const isPlainCustomer = body.kind === 'CUSTOMER' && !body.creditDays;
  if (!isPlainCustomer && !store.can('manageParties')) throw forbidden();
  const row: NewRow<'parties'> = {
    ...body,
    id: newId(),
    searchName: foldForSearch(body.name),
    city: body.city ?? '',
    taxId: body.taxId || null,
    creditDays: body.creditDays ?? 0,
    active: 1,
  };
  await store.insert('parties', row);
  return toParty(store, row);
}

export async function updateParty(
  store: Store,
  { id, body }: RouteRequest<Api['updateParty']>,
) {
  const row = await store.get('parties', id, 'Party');
  const changed = await store.patch('parties', row, {
    ...body,
    searchName: foldForSearch(body.name ?? row.name),
    taxId: body.taxId === '' ? null : body.taxId,
    active: toBit(body.active ?? row.active === 1),
  });
  return toParty(store, changed);
}

export async function deleteParty(store: Store, { id }: { id: string }) {
  const { name } = await store.get('parties', id, 'Party');
  const uses = [
    store.from('shipments').select('id').where('customerId', '=', id).limit(1),
    store.from('documents').select('id').where('partyId', '=', id).limit(1),
    store.from('payments').select('id').where('partyId', '=', id).limit(1),
    store.from('pickups').select('id').where('vendorId', '=', id).limit(1),
    store
      .from('loadingSheets')
      .select('id')
      .where('vendorId', '=', id)
      .limit(1),
    store.from('manifests').select('id').where('vendorId', '=', id).limit(1),
  ];
  for (const use of uses) {
    if (await use.executeTakeFirst()) {
      throw conflict(
        'PARTY_HAS_RECORDS',
        `${name} has records, so it can only be deactivated`,
      );
    }
  }
  await store.deleteFrom('parties').where('id', '=', id).execute();
}

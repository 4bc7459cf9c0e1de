import { sql } from 'kysely';

import { conflict, type DocType, foldForSearch } from '@haulbook/data';

import type { Store } from '../../db';

/** A void bill or opening invoice gives its number up, so that it can be entered again. */
export function numbersInUse(store: Store, docType: DocType) {
  const numbers = store
    .from('documents')
    .select('number')
    .$narrowType<{ number: string }>()
    .where('docType', '=', sql.lit(docType));
  return docType === 'INVOICE'
    ? numbers.where(eb => eb('opening', '=', 0).or('status', '<>', 'VOID'))
    : numbers.where('status', '<>', sql.lit('VOID'));
}

/** An invoice's number is unique in the firm, and a bill's for its vendor. */
export async function checkNumberIsFree(
  store: Store,
  docType: DocType,
  party: { id: string; name: string },
  number: string,
) {
  const isInvoice = docType === 'INVOICE';
  const taken = await numbersInUse(store, docType)
    .where('searchNumber', '=', foldForSearch(number))
    .$if(!isInvoice, bills => bills.where('partyId', '=', party.id))
    .executeTakeFirst();
  if (taken) {
    throw conflict(
      'NUMBER_TAKEN',
      isInvoice
        ? `Invoice ${taken.number} already exists`
        : `Bill ${taken.number} from ${party.name} is already entered`,
    );
  }
}

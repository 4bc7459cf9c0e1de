import { sql } from 'kysely';

import { fromHundredths, taxOn, toHundredths } from '@haulbook/data';

import type { DocumentRow } from '../../db';
import { batchesOf } from '../../db/batches';

import { type Check, compare, compareEach } from './check';

const document = sql`d.org, coalesce(d.number, d.id) as label`;
const payment = sql`p.org, 'Payment ' || p.id as label`;

const DOCUMENT_CHECKS: Check[] = [
  {
    figure: 'the amount paid',
    isMoney: true,
    findMismatches: compare(sql`
      select ${document}, d.paid as stored,
        (select coalesce(sum(amount), 0) from allocations a
          where a.org = d.org and a."docId" = d.id) as computed
      from documents d`),
  },
  {
    figure: 'the status',
    findMismatches: compare(sql`
      select ${document}, d.status as stored,
        case
          when d."voidedAt" is not null then 'VOID'
          when d.number is null then 'DRAFT'
          when d.paid = d.total then 'PAID'
          when d.paid > 0 then 'PART_PAID'
          when d."docType" = 'INVOICE' then 'ISSUED'
          else 'OPEN'
        end as computed
      from documents d`),
  },
  {
    figure: 'the subtotal',
    isMoney: true,
    findMismatches: compare(sql`
      select ${document}, d.subtotal as stored,
        (select coalesce(sum(amount), 0) from "invoiceLines" l
          where l.org = d.org and l."invoiceId" = d.id) as computed
      from documents d where d.serial is not null`),
  },
  {
    figure: 'the tax',
    isMoney: true,
    findMismatches: db =>
      compareEach(
        batchesOf<DocumentRow>(db, 'documents', ['org', 'id']),
        row => ({
          org: row.org,
          label: row.number ?? row.id,
          stored: row.tax,
          computed: toHundredths(
            taxOn(fromHundredths(row.subtotal), row.taxRatePct),
          ),
        }),
      ),
  },
  {
    figure: 'the amount in the ledger',
    isMoney: true,
    findMismatches: compare(sql`
      select ${document},
        (select coalesce(sum(amount), 0) from "ledgerEntries" e
          where e.org = d.org and e."docId" = d.id and e.kind in ('DOCUMENT', 'VOID')) as stored,
        case when d.status in ('DRAFT', 'VOID') then 0 else d.total end as computed
      from documents d`),
  },
];

const PAYMENT_CHECKS: Check[] = [
  {
    figure: 'the amount allocated',
    isMoney: true,
    findMismatches: compare(sql`
      select ${payment}, p.allocated as stored,
        (select coalesce(sum(amount), 0) from allocations a
          where a.org = p.org and a."paymentId" = p.id) as computed
      from payments p`),
  },
  {
    figure: 'the amount refunded',
    isMoney: true,
    findMismatches: compare(sql`
      select ${payment}, p.refunded as stored,
        (select coalesce(sum(amount), 0) from "ledgerEntries" e
          where e.org = p.org and e."paymentId" = p.id and e.kind = 'REFUND') as computed
      from payments p`),
  },
  {
    figure: 'the amount in the ledger',
    isMoney: true,
    findMismatches: compare(sql`
      select ${payment},
        (select -coalesce(sum(amount), 0) from "ledgerEntries" e
          where e.org = p.org and e."paymentId" = p.id) as stored,
        p.allocated + p.unallocated as computed
      from payments p`),
  },
];

// As text, since a party's sums may pass 2^53.
const PARTY_BALANCE: Check = {
  figure: 'the outstanding balance',
  isMoney: true,
  findMismatches: compare(sql`
    select c.org, c.name as label,
      cast(
        (select coalesce(sum(open), 0) from documents d
          where d.org = c.org and d."partyId" = c.id) -
        (select coalesce(sum(unallocated), 0) from payments p
          where p.org = c.org and p."partyId" = c.id) as text) as stored,
      (select cast(coalesce(sum(amount), 0) as text) from "ledgerEntries" e
        where e.org = c.org and e."partyId" = c.id) as computed
    from parties c`),
};

export const BOOK_CHECKS = [
  ...DOCUMENT_CHECKS,
  ...PAYMENT_CHECKS,
  PARTY_BALANCE,
];

import {
  type Day,
  ledgerBalanceLabel,
  type LedgerPage,
  subtractMoney,
} from '@haulbook/data';

import { useList } from '@app/api';
import { Columns, Group, Row, useFormat } from '@app/components';

import { BalanceCard } from './BalanceCard';

/** How the closing balance ages, and how the period led to it. */
export function LedgerSummary({
  ledger,
  to,
}: {
  ledger: LedgerPage;
  to?: Day;
}) {
  const { money, date } = useFormat();
  const { id: partyId, kind } = ledger.party;
  const { page } = useList('listOutstanding', {
    query: { kind, partyId, asOf: to },
  });
  const label = ledgerBalanceLabel(kind, ledger.closingBalance);
  const isCustomer = kind === 'CUSTOMER';
  return (
    <Columns>
      {page && page.items.length > 0 && (
        <BalanceCard
          label={to ? `${label} on ${date(to)}` : label}
          ageing={page.totals}
        />
      )}
      <Group>
        <Row title="Opening balance" value={money(ledger.openingBalance)} />
        <Row
          title={isCustomer ? 'Invoiced' : 'Billed'}
          value={money(ledger.billed)}
        />
        <Row
          title={isCustomer ? 'Less received' : 'Less paid'}
          value={money(subtractMoney('0', ledger.paid))}
        />
        <Row
          strong
          title="Closing balance"
          value={money(ledger.closingBalance)}
        />
      </Group>
    </Columns>
  );
}

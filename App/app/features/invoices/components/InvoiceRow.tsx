import type { Invoice } from '@haulbook/data';

import { DocumentRow } from '@app/features/documents';
import { useAppNavigation } from '@app/navigation';

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const navigation = useAppNavigation();
  return (
    <DocumentRow
      document={invoice}
      number={invoice.number}
      partyName={invoice.customerName}
      date={invoice.issueDate}
      total={invoice.total}
      onPress={() => navigation.push('InvoiceDetail', { id: invoice.id })}
    />
  );
}

import {
  BILL_STATUS_LABELS,
  type BillStatus,
  type Day,
  daysOverdue,
  INVOICE_STATUS_LABELS,
  type InvoiceStatus,
  type Money,
} from '@haulbook/data';

import { Pill, useFormat } from '@app/components';
import type { Tone } from '@app/theme';

export interface Standing {
  status: InvoiceStatus | BillStatus;
  dueDate: Day | null;
  balance: Money;
}

const LABELS = { ...INVOICE_STATUS_LABELS, ...BILL_STATUS_LABELS };

const TONES: Record<Standing['status'], Tone> = {
  DRAFT: 'neutral',
  ISSUED: 'info',
  OPEN: 'info',
  PART_PAID: 'warning',
  PAID: 'success',
  VOID: 'neutral',
};

export function DocumentPill({ status }: Pick<Standing, 'status'>) {
  return <Pill label={LABELS[status]} tone={TONES[status]} />;
}

/** For a detail screen's `pills`. */
export function DocumentPills({ document }: { document: Standing }) {
  const { today } = useFormat();
  return (
    <>
      <DocumentPill status={document.status} />
      {daysOverdue(document, today) > 0 && (
        <Pill label="Overdue" tone="danger" />
      )}
    </>
  );
}

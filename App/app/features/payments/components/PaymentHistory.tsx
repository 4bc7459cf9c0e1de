import type { PaymentDetail } from '@haulbook/data';

import { Group, TimelineRow, useFormat } from '@app/components';
import { ShortList } from '@app/features/documents';

const TITLES: Record<PaymentDetail['history'][number]['kind'], string> = {
  ALLOCATION: 'Allocated',
  TAKE_BACK: 'Taken back',
  REFUND: 'Refunded',
  REVERSAL: 'Reversed',
};

export function PaymentHistory({ payment }: { payment: PaymentDetail }) {
  const format = useFormat();
  const { history, createdAt, recordedBy } = payment;
  return (
    <Group title="History">
      <ShortList
        items={[...history].reverse()}
        renderItem={({ kind, amount, date, note }, index) => (
          <TimelineRow
            key={history.length - index}
            current={index === 0}
            title={`${TITLES[kind]} ${format.money(amount)}`}
            detail={`${format.date(date)} · ${note}`}
          />
        )}
      />
      <TimelineRow
        current={history.length === 0}
        title="Recorded"
        detail={`${format.dateTime(createdAt)} · ${recordedBy}`}
      />
    </Group>
  );
}

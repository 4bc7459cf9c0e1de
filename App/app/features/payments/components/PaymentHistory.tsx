import { useState } from 'react';

import { countOf, type PaymentDetail } from '@haulbook/data';

import { Group, Row, TimelineRow, useFormat } from '@app/components';

const SHOWN_AT_FIRST = 10;

type Step = PaymentDetail['history'][number];

const TITLES: Record<Step['kind'], string> = {
  ALLOCATION: 'Allocated',
  TAKE_BACK: 'Taken back',
  REFUND: 'Refunded',
  REVERSAL: 'Reversed',
};

export function PaymentHistory({ payment }: { payment: PaymentDetail }) {
  const format = useFormat();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const { history, createdAt, recordedBy } = payment;
  const hidden = history.length - count;
  return (
    <Group title="History">
      {history
        .slice(-count)
        .reverse()
        .map(({ kind, amount, date, note }, index) => (
          <TimelineRow
            key={history.length - index}
            current={index === 0}
            title={`${TITLES[kind]} ${format.money(amount)}`}
            detail={`${format.date(date)} · ${note}`}
          />
        ))}
      {hidden > 0 && (
        <Row
          title={countOf(hidden, 'earlier step')}
          tone="accent"
          onPress={() => setCount(count * 5)}
        />
      )}
      <TimelineRow
        current={history.length === 0}
        title="Recorded"
        detail={`${format.dateTime(createdAt)} · ${recordedBy}`}
      />
    </Group>
  );
}

import { type Day, type Instant, todayIn } from '@haulbook/data';

import { Banner, Row, useFormat } from '@app/components';

interface Voiding {
  voidedAt: Instant | null;
  voidReason: string | null;
}

export function VoidBanner({ voidedAt, voidReason }: Voiding) {
  const format = useFormat();
  if (!voidedAt) return null;
  return (
    <Banner tone="neutral" icon="cancel">
      {`Voided ${format.date(todayIn(format.timeZone, voidedAt))}: ${voidReason}`}
    </Banner>
  );
}

/** Shown only for a document that was dated in a closed period. */
export function PostedRow(props: { date: Day | null; postedOn: Day | null }) {
  const format = useFormat();
  if (!props.postedOn || props.postedOn === props.date) return null;
  return (
    <Row
      title="In the books from"
      subtitle="Its own period was already reconciled"
      value={format.date(props.postedOn)}
    />
  );
}

import { Banner } from '@app/components';
import { listSome } from '@app/features/dock';

import type { Ticks } from '../hooks/useTicks';

/** Stays until it is dealt with, since the loader is looking at the next parcel. */
export function FailedTicks({ ticks }: { ticks: Ticks }) {
  const { failures } = ticks;
  const last = failures.at(-1);
  if (!last) return null;
  const waybills = failures.flatMap(({ items }) =>
    items.map(one => one.waybill),
  );
  const retriable = failures.filter(failure => failure.canRetry);
  return (
    <Banner
      tone="danger"
      title={`Not saved: ${listSome(waybills)}.`}
      action={
        retriable.length > 0
          ? { label: 'Retry', onPress: () => retriable.forEach(ticks.tick) }
          : { label: 'OK', onPress: ticks.dismissFailures }
      }
    >
      {last.detail}
    </Banner>
  );
}

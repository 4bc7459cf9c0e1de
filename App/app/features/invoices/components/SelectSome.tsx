import { addDays, type Day, startOfMonth } from '@haulbook/data';

import { Button, dialogs, useFormat } from '@app/components';

import type { Line } from './LineRow';

interface Props {
  /** Ticks the lines that pass, and no others. */
  select: (passes: (line: Line) => boolean) => void;
}

/** A month is invoiced some days into the next, when newer bookings are on offer too. */
export function SelectSome({ select }: Props) {
  const { today, shortDate } = useFormat();
  const lastMonthEnd = addDays(startOfMonth(today), -1);
  const selectUpTo = (day: Day) => select(line => line.bookedOn <= day);

  async function askForDay() {
    const title = 'Booked up to';
    const day = await dialogs.date({ title, value: today, max: today });
    if (day) selectUpTo(day);
  }

  const items = [
    {
      label: 'Delivered',
      onPress: () => select(line => line.status === 'DELIVERED'),
    },
    {
      label: `Booked up to ${shortDate(lastMonthEnd)}`,
      onPress: () => selectUpTo(lastMonthEnd),
    },
    { label: 'Booked up to another day…', onPress: askForDay },
  ];
  return (
    <Button
      kind="plain"
      size="callout"
      label="Only…"
      accessibilityLabel="Select only some"
      onPress={() => dialogs.menu({ title: 'Select only', items })}
    />
  );
}

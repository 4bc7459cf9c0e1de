import { addDays, type Day, startOfMonth } from '@haulbook/data';

import { dialogs, MenuButton, useFormat } from '@app/components';

interface Props {
  label: string;
  /** Leads the chosen day, such as "As of". */
  prefix: string;
  /** Undefined is today, and stays today past midnight. */
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
  min?: Day;
  inBar?: boolean;
}

/** Chooses the day at whose end the books are looked at. */
export function PastDayMenu({ prefix, value, onChange, min, ...look }: Props) {
  const { today, shortDate } = useFormat();
  const current = value ?? today;
  const choose = (day: Day) => onChange(day === today ? undefined : day);
  const presets = [
    { label: 'Today', day: today },
    { label: 'Yesterday', day: addDays(today, -1) },
    { label: 'End of last month', day: addDays(startOfMonth(today), -1) },
  ].filter(({ day }) => day >= (min ?? day));

  async function chooseDate() {
    const options = { title: look.label, value: current, min, max: today };
    const day = await dialogs.date(options);
    if (day) choose(day);
  }

  return (
    <MenuButton
      {...look}
      text={`${prefix} ${value ? shortDate(value) : 'today'}`}
      items={[
        ...presets.map(({ label, day }) => ({
          label,
          selected: day === current,
          onPress: () => choose(day),
        })),
        {
          label: 'Choose a date…',
          selected: presets.every(({ day }) => day !== current),
          onPress: chooseDate,
        },
      ]}
    />
  );
}

import { addDays, type Day, startOfMonth } from '@haulbook/data';

import { dialogs } from '../Dialogs/dialogs';
import { useFormat } from '../Region/RegionProvider';

import { type FilterLook, MenuButton } from './Filter';

export interface DateRange {
  from?: Day;
  to?: Day;
}

function presetsFor(today: Day): (DateRange & { label: string })[] {
  const yesterday = addDays(today, -1);
  const lastMonthEnd = addDays(startOfMonth(today), -1);
  return [
    { label: 'Any date' },
    { label: 'Today', from: today, to: today },
    { label: 'Yesterday', from: yesterday, to: yesterday },
    { label: 'Last 7 days', from: addDays(today, -6), to: today },
    { label: 'This month', from: startOfMonth(today), to: today },
    { label: 'Last month', from: startOfMonth(lastMonthEnd), to: lastMonthEnd },
  ];
}

interface Props extends Partial<FilterLook> {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateFilter({ label = 'Date', inBar, value, onChange }: Props) {
  const { today, shortDate } = useFormat();
  const presets = presetsFor(today);
  const current = presets.find(
    ({ from, to }) => from === value.from && to === value.to,
  );
  const ends = new Set(
    [value.from, value.to].map(end => (end ? shortDate(end) : '…')),
  );

  async function chooseDates() {
    const from = await dialogs.date({
      title: 'From',
      value: value.from ?? today,
      confirmLabel: 'Next',
    });
    const to =
      from &&
      (await dialogs.date({
        title: 'To',
        value: from > today ? from : today,
        min: from,
      }));
    if (to) onChange({ from, to });
  }

  return (
    <MenuButton
      label={label}
      inBar={inBar}
      text={current?.label ?? [...ends].join(' – ')}
      items={[
        ...presets.map(preset => ({
          label: preset.label,
          selected: preset === current,
          onPress: () => onChange({ from: preset.from, to: preset.to }),
        })),
        { label: 'Choose dates…', selected: !current, onPress: chooseDates },
      ]}
    />
  );
}

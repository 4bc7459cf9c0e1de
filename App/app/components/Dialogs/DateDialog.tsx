import { useState } from 'react';

import { DateTimeInput } from '@app/platform/DateTimeInput';

import { DialogFrame } from './DialogFrame';

export interface DateOptions {
  title: string;
  message?: string;
  value: string;
  min?: string;
  max?: string;
  confirmLabel?: string;
}

export function DateDialog({
  title,
  message,
  value,
  min,
  max,
  confirmLabel = 'Done',
  onClose,
}: DateOptions & { onClose: (date?: string) => void }) {
  const [date, setDate] = useState(value);
  const isAllowed =
    date !== '' && date >= (min ?? date) && date <= (max ?? date);
  return (
    <DialogFrame
      title={title}
      message={message}
      onCancel={() => onClose()}
      action={{
        label: confirmLabel,
        disabled: !isAllowed,
        onPress: () => onClose(date),
      }}
    >
      <DateTimeInput
        standalone
        mode="date"
        label="Date"
        startAt={value}
        value={date}
        onChange={setDate}
        min={min}
        max={max}
      />
    </DialogFrame>
  );
}

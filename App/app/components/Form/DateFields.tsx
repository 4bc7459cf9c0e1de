import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldValues } from 'react-hook-form';

import { type Day, instantAt, localTime } from '@haulbook/data';

import { DateTimeInput } from '@app/platform/DateTimeInput';
import { space } from '@app/theme';

import { IconButton } from '../IconButton/IconButton';
import { useFormat } from '../Region/RegionProvider';

import { FieldRow } from './FieldRow';
import { type FieldProps, useField } from './useField';

interface DateProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  min?: Day;
  max?: Day;
  /** Offers to clear the date. */
  optional?: boolean;
}

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>({
  min,
  max,
  optional,
  ...props
}: DateProps<Values, Output>) {
  const { value, onChange, error } = useField(props);
  const { label, hint, disabled } = props;
  const { today } = useFormat();
  return (
    <FieldRow {...{ label, hint, error }}>
      <View style={styles.end}>
        <DateTimeInput
          mode="date"
          value={value ?? ''}
          startAt={today}
          {...{ label, onChange, min, max, disabled }}
        />
        {optional && value && !disabled ? (
          <IconButton
            icon="close-circle"
            tone="muted"
            size={18}
            label="Clear"
            onPress={() => onChange('')}
          />
        ) : null}
      </View>
    </FieldRow>
  );
}

/** Holds `HH:mm`. */
export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { value, onChange, error } = useField(props);
  const { label, hint, disabled } = props;
  return (
    <FieldRow {...{ label, hint, error }}>
      <View style={styles.end}>
        <DateTimeInput
          mode="time"
          value={value ?? ''}
          startAt="09:00"
          {...{ label, onChange, disabled }}
        />
      </View>
    </FieldRow>
  );
}

/** Holds a timestamp, shown and chosen on the organisation's clock. */
export function DateTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { value, onChange, error } = useField(props);
  const { label, hint, disabled } = props;
  const { timeZone, today } = useFormat();
  // Half an answer is no timestamp yet, but must stay on screen.
  const [partial, setPartial] = useState({ day: '', time: '' });
  const { day, time } = value ? localTime(timeZone, value) : partial;

  function change(next: typeof partial) {
    setPartial(next);
    // A browser reports each year on the way to the one being typed: 0002, 0020, 0202.
    const isWhole = next.day >= '1900' && next.time;
    onChange(isWhole ? instantAt(timeZone, next.day, next.time) : '');
  }

  return (
    <FieldRow {...{ label, hint, error }}>
      <View style={styles.end}>
        <DateTimeInput
          mode="date"
          label={`${label} date`}
          value={day}
          startAt={today}
          disabled={disabled}
          onChange={next => change({ day: next, time })}
        />
        <DateTimeInput
          mode="time"
          label={`${label} time`}
          value={time}
          startAt="09:00"
          disabled={disabled}
          onChange={next => change({ day, time: next })}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  end: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
  },
});

import { Platform, Pressable, Text } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

import { formatDate } from '@haulbook/data';

import { makeStyles, sizes, typeScale } from '@app/theme';

import type { DateTimeInputProps } from './DateTimeInput.types';

// The pickers work in the phone's own zone. Going in and out through that same
// zone leaves the text as it was. Noon, on a day when no clocks change, always exists.
const dateAt = (day: string, time = '12:00') =>
  dayjs(`${day}T${time}`).toDate();
const MODES = {
  date: {
    toDate: (day: string) => dateAt(day),
    pattern: 'YYYY-MM-DD',
    show: (day: string) => formatDate(day),
  },
  time: {
    toDate: (time: string) => dateAt('2020-01-15', time),
    pattern: 'HH:mm',
    show: (time: string) => time,
  },
};

export function DateTimeInput({
  mode,
  label,
  value,
  startAt,
  onChange,
  min,
  max,
  disabled,
  standalone,
}: DateTimeInputProps) {
  const styles = useStyles();
  const { toDate, pattern, show } = MODES[mode];
  const [first = startAt] = [
    min && startAt < min ? min : undefined,
    max && startAt > max ? max : undefined,
  ].filter(Boolean);
  const picker = {
    mode,
    value: toDate(value || first),
    minimumDate: min ? dateAt(min, '00:00') : undefined,
    maximumDate: max ? dateAt(max, '23:59') : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(dayjs(date).format(pattern)),
  };

  // iOS draws its picker in place, and it can't be empty. Android opens a dialog.
  if (Platform.OS === 'ios' && value && !disabled) {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display={standalone ? 'inline' : 'compact'}
      />
    );
  }
  const open = () =>
    Platform.OS === 'ios'
      ? onChange(first)
      : DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  const text = value ? show(value) : `Choose ${mode}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      disabled={disabled}
      onPress={open}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Text style={[styles.text, disabled && styles.disabled]}>{text}</Text>
    </Pressable>
  );
}

const useStyles = makeStyles(colors => ({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  text: { ...typeScale.body, color: colors.accent },
  disabled: { color: colors.muted },
}));

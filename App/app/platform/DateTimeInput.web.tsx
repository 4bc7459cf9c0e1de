import { sizes, space, typeScale, useColors } from '@app/theme';

import type { DateTimeInputProps } from './DateTimeInput.types';

/** Without a latest date, browsers take years of six digits. */
const LAST_DAY = '9999-12-31';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  disabled,
  standalone,
}: DateTimeInputProps) {
  const colors = useColors();
  const style = {
    ...typeScale.body,
    fontFamily: 'system-ui, sans-serif',
    minHeight: sizes.target,
    padding: standalone ? `0 ${space.m}px` : 0,
    border: 0,
    borderRadius: sizes.radius,
    color: value && !disabled ? colors.text : colors.muted,
    background: standalone ? colors.field : 'none',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={min}
      max={mode === 'date' ? (max ?? LAST_DAY) : undefined}
      disabled={disabled}
      onChange={event => onChange(event.target.value)}
      style={style}
    />
  );
}

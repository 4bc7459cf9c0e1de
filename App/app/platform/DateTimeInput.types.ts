/** Values are wall-clock text, `YYYY-MM-DD` or `HH:mm`, and "" for none. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** Where the picker opens while there is no value. */
  startAt: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  disabled?: boolean;
  /** Alone in a dialog, not at the end of a row. */
  standalone?: boolean;
}

import { Filter, type Option } from '@app/components';

interface Choice<Status> {
  status?: Status;
  overdue?: boolean;
}

interface Props<Status> {
  options: Option<Status>[];
  value: Choice<Status>;
  onChange: (choice: Choice<Status>) => void;
}

/** People look for "Overdue" among the statuses, though it isn't one. */
export function StatusFilter<Status extends string>({
  options,
  value: { status, overdue },
  onChange,
}: Props<Status>) {
  return (
    <Filter<Status | 'OVERDUE'>
      label="Status"
      all="All statuses"
      options={[{ value: 'OVERDUE', label: 'Overdue' }, ...options]}
      value={overdue ? 'OVERDUE' : status}
      onChange={chosen =>
        onChange(
          chosen === 'OVERDUE'
            ? { status: undefined, overdue: true }
            : { status: chosen, overdue: undefined },
        )
      }
    />
  );
}

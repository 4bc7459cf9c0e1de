import { useState } from 'react';

import { DateFilter, type DateRange, Filter, optionsOf, Stack } from '..';

export default { title: 'Filter' };

const statuses = optionsOf({ BOOKED: 'Booked', DELIVERED: 'Delivered' });

export function Filters() {
  const [status, setStatus] = useState<string>();
  const [range, setRange] = useState<DateRange>({});
  return (
    <Stack row>
      <Filter
        label="Status"
        all="All statuses"
        options={statuses}
        value={status}
        onChange={setStatus}
      />
      <DateFilter value={range} onChange={setRange} />
    </Stack>
  );
}

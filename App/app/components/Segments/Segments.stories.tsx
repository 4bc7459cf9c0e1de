import { useState } from 'react';

import { optionsOf, Segments } from '..';

export default { title: 'Segments' };

const options = optionsOf({
  bookings: 'Bookings',
  pickups: 'Pickups',
  loading: 'Loading',
  manifests: 'Manifests',
  shipments: 'Shipments',
});

export function Sections() {
  const [value, setValue] = useState('bookings');
  return (
    <Segments
      label="Operations"
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}

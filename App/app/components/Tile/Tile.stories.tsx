import { dialogs, Tile, Tiles } from '..';

export default { title: 'Tile' };

const onPress = () => dialogs.toast('Pressed');

export const Dashboard = () => (
  <Tiles>
    <Tile
      icon="package-variant-closed"
      label="Today’s bookings"
      value={42}
      onPress={onPress}
    />
    <Tile
      icon="calendar-clock"
      tone="warning"
      label="Pickups due"
      value={7}
      onPress={onPress}
    />
    <Tile
      icon="truck-fast"
      tone="transit"
      label="In transit"
      value={118}
      onPress={onPress}
    />
    <Tile
      icon="alert-circle"
      tone="danger"
      label="Invoices overdue"
      value={5}
      onPress={onPress}
    />
    <Tile
      icon="arrow-bottom-left"
      tone="success"
      label="Receivable"
      value="₹4,82,310.00"
      onPress={onPress}
    />
    <Tile
      icon="arrow-top-right"
      tone="muted"
      label="Payable"
      value="₹96,500.00"
      onPress={onPress}
    />
  </Tiles>
);

import { type Role, ROLE_LABELS, ROLES } from '@haulbook/data';

import { Group, Row } from '@app/components';

const DUTIES: Record<Role, string> = {
  ADMIN: 'Everything, with settings, staff and the audit trail',
  OPS: 'Bookings, pickups, loading and delivery. Sees no billing',
  ACCOUNTS: 'Invoices, bills, payments and reconciliation',
  VIEWER: 'Reads operations and billing, and changes nothing',
};

export function RoleChoice({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => unknown;
}) {
  return (
    <Group title="Role">
      {ROLES.map(role => (
        <Row
          key={role}
          title={ROLE_LABELS[role]}
          subtitle={DUTIES[role]}
          checked={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </Group>
  );
}

import type { Permission } from '@haulbook/data';

import type { IconName } from '@app/components';

import type { TabName } from '../types';

import type * as sections from './sections';

type SectionName = keyof typeof sections;

export interface Tab {
  name: TabName;
  icon: IconName;
  sections: [SectionName, ...SectionName[]];
  permission?: Permission;
}

export const TABS: Tab[] = [
  { name: 'Dashboard', icon: 'view-dashboard', sections: ['Dashboard'] },
  {
    name: 'Operations',
    icon: 'truck',
    sections: ['Bookings', 'Pickups', 'Loading', 'Manifests', 'Shipments'],
  },
  {
    name: 'Billing',
    icon: 'receipt-text',
    sections: ['Invoices', 'Payments', 'Outstanding', 'Reconciliation'],
    permission: 'readBilling',
  },
  {
    name: 'Parties',
    icon: 'account-group',
    sections: ['Customers', 'Vendors'],
  },
  { name: 'Settings', icon: 'cog', sections: ['Settings'] },
];

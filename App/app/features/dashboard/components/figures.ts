import type { Dashboard, DashboardLists } from '@haulbook/data';

/** The figures, and the filters that list what each of them counts. */
export interface Figures {
  dashboard: Dashboard;
  lists: DashboardLists;
}

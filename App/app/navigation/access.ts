import { createContext, use } from 'react';

import { TABS } from './registry';
import type { Can } from './types';

export const CanContext = createContext<Can>(() => false);

export function useAllowedTabs() {
  const can = use(CanContext);
  return TABS.filter(({ permission }) => !permission || can(permission));
}

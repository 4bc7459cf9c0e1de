import type { ComponentType } from 'react';

import type { ScreenOptions } from '../types';

import * as featureScreens from './screens';

export * as SECTIONS from './sections';
export { type Tab, TABS } from './tabs';

export const SCREENS: Record<
  string,
  ScreenOptions & { component: ComponentType<object> }
> = Object.assign({}, ...Object.values(featureScreens));

import { type ComponentType, createContext } from 'react';

interface Slots {
  /** In the header of each tab. */
  SyncIcon?: ComponentType;
  /** Under every title. `fetchedAt` is when the screen's data arrived, in milliseconds. */
  OfflineBanner?: ComponentType<{ fetchedAt?: number }>;
}

/** What a feature adds to every screen: `<ScreenSlots value={…}>`. */
export const ScreenSlots = createContext<Slots>({});

import { type ComponentType, createContext, type ReactNode } from 'react';

export interface GuardProps {
  mayLeave: () => Promise<boolean>;
}

/** Where a screen is shown. Navigation and Sheet provide it, so screens need not know. */
export interface Placement {
  leave?: () => void;
  isModal?: boolean;
  backTitle?: string;
  /** On a tab's first screen: the tab's title, and its sections' switch. */
  tab?: { title: string; switcher?: ReactNode };
  /** Told the title. Returns how to forget it. */
  onTitle?: (title: string) => () => void;
  /** While mounted, asks before any way of leaving. */
  Guard?: ComponentType<GuardProps>;
}

export const PlacementContext = createContext<Placement>({});

import type { Screens } from '@app/navigation';

import { OfflineBanner } from './components/OfflineBanner';
import { SyncIcon } from './components/SyncIcon';
import { SyncQueueScreen } from './screens/SyncQueueScreen';

export { queuePill } from './components/pill';
export { useMendActions } from './hooks/useMendActions';
export { useQueued } from './hooks/useQueued';
export { useSignOut } from './hooks/useSignOut';
export { useSubmit } from './hooks/useSubmit';
export { SyncContext } from './hooks/useSync';
export type { QueuedItem } from './queue/item';
export { queueSlice, type QueueState } from './slice';
export { startSync } from './sync';

declare global {
  interface ScreenParams {
    SyncQueue: undefined;
  }
}

export const syncScreens: Screens = {
  SyncQueue: { component: SyncQueueScreen, path: 'sync' },
};

export const syncSlots = { SyncIcon, OfflineBanner };

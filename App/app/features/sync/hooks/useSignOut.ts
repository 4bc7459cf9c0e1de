import { countOf } from '@haulbook/data';

import { eraseCache, queries, send } from '@app/api';
import { dialogs } from '@app/components';
import { selectServer, signedOut } from '@app/features/session';
import { useAppDispatch } from '@app/redux';

import { useQueueCounts } from './useQueued';
import { useSync } from './useSync';

/** Warns of unsent items, then ends the session and clears the cache. It works offline. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const { storage } = useSync();
  const { waiting, refused } = useQueueCounts();

  const mayLeave = () =>
    waiting + refused === 0 ||
    dialogs.confirm({
      title: `${countOf(waiting + refused, 'item')} not sent yet`,
      message:
        'Unsent work stays on this device, hidden from others. It is sent only when you sign in here again.',
      confirmLabel: 'Sign out',
      destructive: true,
    });

  return async () => {
    if (!(await mayLeave())) return;
    const credentials = dispatch((_dispatch, getState) => ({
      server: selectServer(getState()),
      token: getState().session.token,
    }));
    dispatch(signedOut());
    dispatch(queries.util.resetApiState());
    // With no connection the token is only forgotten here, and runs out by itself.
    void Promise.allSettled([send(credentials, 'signOut', {})]);
    await eraseCache(storage);
  };
}

import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import type { RouteName } from '@haulbook/data';

import {
  fetchAhead,
  outdated,
  probe,
  refreshMe,
  selectIsOnline,
} from '@app/api';
import { selectOwner } from '@app/features/session';
import { type AppStore, type DeviceStorage, watch } from '@app/redux';

import { startSender } from './sender';

const PROBE_OFFLINE_MS = 4000;
const PROBE_ONLINE_MS = 30_000;
const AFTER_WRITES_MS = 1000;

/** Watches for our server, and when it is there, sends the queue and fetches ahead. */
export function startSync(store: AppStore, storage: DeviceStorage) {
  const { dispatch, getState } = store;
  let sender: ReturnType<typeof startSender> | undefined;
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let writesTimer: ReturnType<typeof setTimeout> | undefined;
  const writes = new Set<RouteName>();

  function fetchWhatChanged() {
    if (!selectIsOnline(getState())) return;
    void dispatch(fetchAhead([...writes]));
    writes.clear();
  }

  function catchUp() {
    void dispatch(refreshMe());
    void sender?.queue.flush();
    fetchWhatChanged();
  }

  function serve(owner: string | undefined) {
    sender?.stop();
    sender = owner ? startSender(store, storage, owner) : undefined;
    void sender?.queue.flush();
    fetchWhatChanged();
  }

  async function check() {
    if (!getState().session.token || AppState.currentState === 'background') {
      return;
    }
    await dispatch(probe());
    if (!selectIsOnline(getState())) return;
    // Picks up what a tab that has since closed left behind.
    if (!getState().queue.setback) void sender?.queue.flush();
    fetchWhatChanged();
  }

  function paceProbes(isOnline: boolean) {
    clearInterval(probeTimer);
    probeTimer = setInterval(
      check,
      isOnline ? PROBE_ONLINE_MS : PROBE_OFFLINE_MS,
    );
  }

  // The radio is only a hint to ask our server. Left alone, NetInfo would ask Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const foreground = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    dispatch(outdated());
    catchUp();
  });
  const stops = [
    NetInfo.addEventListener(check),
    watch(store, selectOwner, serve),
    watch(
      store,
      state => state.session.token,
      () => dispatch(refreshMe()),
    ),
    watch(store, selectIsOnline, isOnline => {
      paceProbes(isOnline);
      if (isOnline) catchUp();
    }),
    watch(
      store,
      state => state.connection.lastWrite,
      last => {
        if (last) writes.add(last.name);
        clearTimeout(writesTimer);
        writesTimer = setTimeout(fetchWhatChanged, AFTER_WRITES_MS);
      },
    ),
  ];
  paceProbes(true);
  serve(selectOwner(getState()));
  void dispatch(refreshMe());

  return {
    storage,
    /** The signed-in user's. */
    queue: () => sender?.queue,
    stop() {
      stops.forEach(stop => stop());
      foreground.remove();
      sender?.stop();
      clearInterval(probeTimer);
      clearTimeout(writesTimer);
    },
  };
}

export type Sync = ReturnType<typeof startSync>;

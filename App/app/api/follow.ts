import type { AppStore } from '@app/redux';

import { isPage } from './cache/entry';
import { selectIsOnline } from './connection';
import {
  type Endpoint,
  nameOf,
  queries,
  type Query,
  selectProgress,
} from './queries';

/** What a screen's navigation says of it. There is none on Sign-in. */
interface View {
  isFocused: () => boolean;
  addListener: (event: 'focus' | 'blur', listener: () => void) => () => void;
}

/**
 * Keeps a query up to date while its screen is in view: it reads again after a
 * write, and on a return to the screen. This is outside React, so that a screen
 * is drawn again only when its answer changes.
 */
export function follow(
  store: AppStore,
  endpoint: Endpoint,
  query: Query,
  view?: View,
) {
  const { read, list } = queries.endpoints;
  const { dispatch, getState } = store;
  const name = nameOf(endpoint, query);
  const isInView = () => view?.isFocused() ?? true;
  let wasHidden = !isInView();
  let wantsMore = false;

  function readAgain(subscribe = false) {
    const options = { forceRefetch: true, subscribe };
    return endpoint === 'list'
      ? dispatch(list.initiate(query, options))
      : dispatch(read.initiate(query, options));
  }

  function readMore(answer: unknown) {
    wantsMore = false;
    if (!isPage(answer) || !answer.nextCursor) return;
    dispatch(list.initiate(query, { direction: 'forward', subscribe: false }));
  }

  function catchUp() {
    const { isFetching, reading, failure } = selectProgress(getState(), name);
    const last = failure ?? reading;
    if (!isInView()) return;
    const isDue =
      wasHidden || (last && last.revision < getState().connection.revision);
    wasHidden = false;
    if (isFetching) return;
    if (isDue) readAgain();
    else if (wantsMore) readMore(reading?.answer);
  }

  // Waiting lets a screen that is closing go first, and the store finish its update.
  let timer: ReturnType<typeof setTimeout> | undefined;
  function catchUpSoon() {
    timer ??= setTimeout(() => {
      timer = undefined;
      catchUp();
    });
  }

  const stops = [
    readAgain(true).unsubscribe,
    store.subscribe(catchUpSoon),
    view?.addListener('focus', catchUpSoon),
    view?.addListener('blur', () => (wasHidden = true)),
  ];

  return {
    refetch: () => readAgain(),
    poll: () => isInView() && selectIsOnline(getState()) && readAgain(),
    /** A list reports its end only once, so this waits for a read under way. */
    loadMore() {
      wantsMore = true;
      catchUp();
    },
    stop() {
      clearTimeout(timer);
      stops.forEach(stop => stop?.());
    },
  };
}

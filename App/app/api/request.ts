import type { RouteName } from '@haulbook/data';

import { expired, identified, selectServer } from '@app/features/session';
import type { Thunk } from '@app/redux';

import { answered, lost } from './connection';
import { toFailure } from './failure';
import type { Answer, AnyInput } from './routes';
import { type Credentials, fetchJson, send } from './transport';

/** Runs a call with the session's credentials, and acts on what its outcome reveals. */
export const withSession =
  <Result>(
    call: (credentials: Credentials) => Promise<Result>,
  ): Thunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const { session, connection } = getState();
    const { token } = session;
    try {
      const result = await call({ server: selectServer(getState()), token });
      dispatch(answered());
      return result;
    } catch (thrown) {
      const { status, code } = toFailure(thrown);
      const isOnlySlow =
        code === 'TIMEOUT' &&
        getState().connection.answers > connection.answers;
      if (status > 0) dispatch(answered());
      else if (!isOnlySlow) dispatch(lost());
      // A late answer says nothing about a session that began since.
      if (token && token === getState().session.token) {
        if (status === 401) dispatch(expired());
        if (status === 403) void dispatch(refreshMe());
      }
      throw thrown;
    }
  };

export const request =
  (name: RouteName, input: AnyInput, key?: string): Thunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    const { token } = getState().session;
    const answer = await dispatch(
      withSession(credentials => send(credentials, name, input, key)),
    );
    if (name === 'getMe' && token === getState().session.token) {
      dispatch(identified(answer as Answer<'getMe'>));
    }
    return answer;
  };

/** If it fails, the cached user stands. */
export const refreshMe =
  (): Thunk<Promise<unknown>> => async (dispatch, getState) =>
    getState().session.token &&
    Promise.allSettled([dispatch(request('getMe', {}))]);

/** Finds out whether the server can be reached. */
export const probe = (): Thunk<Promise<unknown>> => dispatch =>
  Promise.allSettled([
    dispatch(withSession(({ server }) => fetchJson(`${server}/health`))),
  ]);

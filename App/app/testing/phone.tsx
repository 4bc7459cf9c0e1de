import { Provider } from 'react-redux';
import {
  act,
  cleanup,
  renderHook,
  waitFor,
} from '@testing-library/react-native';

import { sessionSlice } from '@app/features/session';
import { SyncContext } from '@app/features/sync';
import { startServices } from '@app/redux/services';

import { newDevice } from './device';
import { SERVER } from './stand-in';

const { serverChosen, signedIn } = sessionSlice.actions;
const running = new Set();

afterEach(() => {
  cleanup();
  running.forEach(phone => phone.stop());
  running.clear();
});

export const eventually = check => waitFor(check, { timeout: 10_000 });

/** The app's whole data layer on one device, with no screens. */
export async function startPhone(user, device = newDevice()) {
  const services = await startServices(device);
  const { store, sync } = services;
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <SyncContext value={sync}>{children}</SyncContext>
    </Provider>
  );
  const phone = {
    ...services,
    device,
    state: store.getState,
    /** Mounts a hook, as a screen would. */
    mount: (hook, initialProps) => renderHook(hook, { wrapper, initialProps }),
    async signIn({ token }) {
      act(() => {
        store.dispatch(serverChosen(SERVER));
        store.dispatch(signedIn(token));
      });
      await eventually(() => expect(phone.state().session.me).not.toBeNull());
    },
    async restart() {
      await eventually(() =>
        expect(JSON.parse(device.values.get('persist:session'))).toMatchObject({
          me: JSON.stringify(phone.state().session.me),
        }),
      );
      act(() => services.stop());
      return startPhone(undefined, device);
    },
  };
  running.add(phone);
  if (user) await phone.signIn(user);
  return phone;
}

/** Runs a hook's function inside `act`, and gives its result or what it threw. */
export async function outcomeOf(work) {
  let outcome;
  await act(async () => {
    outcome = await work().catch(thrown => thrown);
  });
  return outcome;
}

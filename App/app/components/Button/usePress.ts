import { useRef, useState } from 'react';

import { attempt } from '../Dialogs/dialogs';
import { useIsWorking } from '../Dialogs/store';

/** Runs a press once at a time, so that a double tap can't save twice. */
export function usePress(onPress: (() => unknown) | undefined) {
  const [pending, setPending] = useState(false);
  const running = useRef(false);

  async function press() {
    if (running.current || !onPress) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    await attempt(onPress, result);
    running.current = false;
    setPending(false);
  }

  return { press, pending: useIsWorking(pending) };
}

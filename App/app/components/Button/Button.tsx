import type { Action } from '../action';

import { ButtonFace, type ButtonLook } from './ButtonFace';
import { usePress } from './usePress';

export function Button({ onPress, busy, ...props }: Action & ButtonLook) {
  const { press, pending } = usePress(onPress);
  return <ButtonFace {...props} onPress={press} busy={busy || pending} />;
}

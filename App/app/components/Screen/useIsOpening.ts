import { useDeferredValue } from 'react';

/** True for a screen's first frame, which answers the tap with the title alone. The body follows. */
export const useIsOpening = () => useDeferredValue(false, true);

import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Puts `action` off while busy. A list reports its end only once, so a page
 * asked for during a refresh would otherwise never come.
 */
export function useWhenIdle(isBusy: boolean, action: () => unknown) {
  const [isWanted, setIsWanted] = useState(false);
  const run = useEffectEvent(action);
  useEffect(() => {
    if (!isWanted || isBusy) return;
    setIsWanted(false);
    run();
  }, [isWanted, isBusy]);
  return () => setIsWanted(true);
}

import { use, useCallback, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';

/** Like `useIsFocused`, but also true outside any navigator, as on Sign-in. */
export function useIsInView() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

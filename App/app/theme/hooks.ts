import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, dark, light } from './colors';
import { LARGE_TEXT, sizes } from './metrics';

export const useIsDark = () => useColorScheme() === 'dark';

export const useColors = (): Colors => (useIsDark() ? dark : light);

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

export const useHasLargeText = () =>
  useWindowDimensions().fontScale > LARGE_TEXT;

/** Builds a style sheet once for each scheme, and gives the hook that picks. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
) {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return useIsDark() ? darkSheet : lightSheet;
  };
}

import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, dark, light } from './colors';
import { sizes } from './metrics';

export const useIsDark = () => useColorScheme() === 'dark';

export const useColors = (): Colors => (useIsDark() ? dark : light);

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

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

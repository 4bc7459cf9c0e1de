export type { Colors, Tone } from './colors';
export {
  makeStyles,
  ThemeProvider,
  useColors,
  useFontScale,
  useHasLargeText,
  useIsDark,
  useIsWide,
} from './hooks';
export { LARGE_TEXT, monospace, sizes, space, typeScale } from './metrics';

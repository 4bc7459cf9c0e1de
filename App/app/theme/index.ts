export type { Colors, Tone } from './colors';
export { makeStyles, useColors, useIsDark, useIsWide } from './hooks';
export { monospace, sizes, space, typeScale } from './metrics';

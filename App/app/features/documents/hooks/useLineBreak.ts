import { useIsWide } from '@app/theme';

/** Goes between the two halves of a subtitle. A phone would otherwise wrap it mid-phrase. */
export const useLineBreak = () => (useIsWide() ? ' · ' : '\n');

import { Dimensions } from 'react-native';
import type { ReactNode } from 'react';

const DIGIT_WIDTH = 0.58;
/** The page's and a card's margins, and an icon. */
const MARGINS = 96;

/** An amount or a reference: one word, with a digit in it. */
export const isUnbreakable = (text: ReactNode): text is string =>
  typeof text === 'string' && !text.includes(' ') && /\d/.test(text);

/** Large text may wrap words, but an amount or a reference grows only while it fits one line. */
export function scaleThatFits(text: ReactNode, fontSize: number) {
  if (!isUnbreakable(text)) return undefined;
  const room = Dimensions.get('window').width - MARGINS;
  return Math.max(1, room / (text.length * fontSize * DIGIT_WIDTH));
}

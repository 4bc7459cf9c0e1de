import { foldForSearch } from '../core';

const LONGEST_NUMBER = 40;

const isWordPart = (character = '') => /[\p{L}\p{M}\p{N}]/u.test(character);

/**
 * Every stretch of a reference that has no letter or digit touching it, folded
 * as document numbers are. So "NEFT INV-47" names INV-47, and never INV-4.
 */
export function numbersNamedIn(reference: string) {
  const characters = [...foldForSearch(reference)];
  const starts: number[] = [];
  const stretches = new Set<string>();
  characters.forEach((character, at) => {
    if (character === ' ') return;
    if (!isWordPart(characters[at - 1])) starts.push(at);
    if (isWordPart(characters[at + 1])) return;
    for (const start of starts) {
      if (at - start < LONGEST_NUMBER) {
        stretches.add(characters.slice(start, at + 1).join(''));
      }
    }
  });
  return stretches;
}

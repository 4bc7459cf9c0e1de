import type { Answer, Input, ReadRoute } from './routes';
import { type ReadOptions, type Skip, useAnswer } from './useAnswer';

/** One record or answer: from the cache at once, then from the server. */
export function useRead<Name extends ReadRoute>(
  name: Name,
  input: Input<Name> | Skip,
  options: ReadOptions = {},
) {
  const question = input && { name, input };
  const { answer, failure, stateOf } = useAnswer<Answer<Name>>(
    'read',
    question,
    options,
  );
  return {
    data: answer,
    failure,
    state: stateOf(answer !== undefined),
    /** For a screen that has something else to show meanwhile. */
    stateOf,
  };
}

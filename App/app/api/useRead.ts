import { queries } from './queries';
import type { Answer, Input, ReadRoute } from './routes';
import {
  type ReadOptions,
  type Skip,
  useAnswer,
  useQueryArguments,
} from './useQuery';

/** One record or answer: from the cache at once, then from the server. */
export function useRead<Name extends ReadRoute>(
  name: Name,
  input: Input<Name> | Skip,
  options: ReadOptions = {},
) {
  const question = input && { name, input };
  const result = queries.useReadQuery(...useQueryArguments(question, options));
  const { answer, failure, stateOf } = useAnswer<Answer<Name>>(
    question,
    result,
    result.currentData,
  );
  return {
    data: answer,
    failure,
    state: stateOf(answer !== undefined),
    /** For a screen that has something else to show meanwhile. */
    stateOf,
  };
}

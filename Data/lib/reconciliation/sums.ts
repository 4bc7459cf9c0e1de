const MOST_PARTS = 5;
/** With five parts, this bounds one search to about 32,000 steps. */
const MOST_CANDIDATES = 30;

/**
 * Makes a search for two to five whole amounts that add up to a target. It
 * prefers the fewest, then the earliest, and gives their positions. Its
 * searches share `steps`, and find nothing once those are spent.
 */
export function sumFinder(steps = 1_000_000) {
  return (amounts: number[], target: number) => {
    const candidates = amounts
      .map((amount, position) => ({ amount, position }))
      .filter(({ amount }) => amount < target)
      .slice(0, MOST_CANDIDATES);
    const values = candidates.map(({ amount }) => amount);

    function search(parts: number, from: number, left: number): number[] {
      if (parts === 1) {
        const last = values.indexOf(left, from);
        return last < 0 ? [] : [last];
      }
      for (let at = from; at < values.length && steps > 0; at++) {
        steps--;
        const rest = left - (values[at] ?? left);
        const others = rest > 0 ? search(parts - 1, at + 1, rest) : [];
        if (others.length > 0) return [at, ...others];
      }
      return [];
    }

    for (let parts = 2; parts <= MOST_PARTS; parts++) {
      const found = search(parts, 0, target);
      if (found.length > 0) {
        return candidates
          .filter((_, at) => found.includes(at))
          .map(({ position }) => position);
      }
    }
    return [];
  };
}

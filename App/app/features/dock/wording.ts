const MOST_NAMED = 6;

/** Names the first few, for a message that must fit a phone. */
export const listSome = (names: string[], separator = ', ') =>
  (names.length > MOST_NAMED
    ? [...names.slice(0, MOST_NAMED), `and ${names.length - MOST_NAMED} more`]
    : names
  ).join(separator);

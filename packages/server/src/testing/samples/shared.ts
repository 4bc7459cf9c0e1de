let counter = Date.now() % 40_000_000;

/** Short enough for a branch's code, and unused even in a firm kept between runs. */
export const freshCode = () =>
  `${(counter++).toString(36).padStart(5, '0')}X`.toUpperCase();

/** A sample for a route that takes the id of what `make` gives. */
export const on =
  (make, rest = () => ({})) =>
  async firm => {
    const record = await make(firm);
    return { id: record.id, ...(await rest(firm, record)) };
  };

export const withBody = body => () => ({ body });

export const plain = () => ({});

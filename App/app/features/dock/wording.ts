import type { ShipmentContact } from '@haulbook/data';

export const addressOf = ({ address, city }: ShipmentContact) =>
  [address, city].filter(Boolean).join(', ');

/** Keeps "4 pieces" or "6 Jan" on one line. */
export const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

/** "DEL → BOM", from two branch codes. */
export const routeOf = (from: string, to: string) =>
  unbroken(`${from} → ${to}`);

const MOST_NAMED = 6;

/** Names the first few, for a message that must fit a phone. */
export const listSome = (names: string[], separator = ', ') =>
  (names.length > MOST_NAMED
    ? [...names.slice(0, MOST_NAMED), `and ${names.length - MOST_NAMED} more`]
    : names
  ).join(separator);

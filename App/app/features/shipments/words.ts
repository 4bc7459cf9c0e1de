import type { ShipmentContact } from '@haulbook/data';

export const addressOf = ({ address, city }: ShipmentContact) =>
  [address, city].filter(Boolean).join(', ');

/** The parts that are there, on one line. */
export const joined = (...parts: (string | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Keeps "DEL → BOM" or "12 kg" on one line. */
export const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

import { toLatinDigits } from '../core';

/** What was typed or scanned, as a waybill is stored: capitals and digits only. */
export const cleanScan = (typed: string) =>
  toLatinDigits(typed)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const isOnlyDigits = (code: string) => /^\d+$/.test(code);

export type ScanMatch<Shipment> =
  { found: Shipment } | { ambiguous: string } | { unknown: string };

/** Finds the one shipment that a whole waybill, or its last digits, can mean. */
export function matchScan<Shipment extends { waybill: string }>(
  typed: string,
  shipments: readonly Shipment[],
): ScanMatch<Shipment> {
  const code = cleanScan(typed);
  const exact = shipments.find(({ waybill }) => waybill === code);
  if (exact) return { found: exact };

  const [first, second, ...others] = isOnlyDigits(code)
    ? shipments.filter(({ waybill }) => waybill.endsWith(code))
    : [];
  if (!first) return { unknown: code || typed.trim() };
  if (!second) return { found: first };
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  return {
    ambiguous: `${code} fits ${first.waybill}, ${second.waybill}${more}. Type more digits`,
  };
}

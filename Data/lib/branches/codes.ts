const continues = (longer: string, shorter: string) =>
  longer.startsWith(shorter) && /^[1-9]\d*$/.test(longer.slice(shorter.length));

/**
 * True when two codes could give one waybill: DEL1 with serial 000123 and DEL
 * with 1000123 both give DEL1000123. A long serial never starts with a zero,
 * so DEL and DEL01 are safe together.
 */
export const codesCouldShareWaybill = (one: string, other: string) =>
  continues(one, other) || continues(other, one);

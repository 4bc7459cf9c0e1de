/** Money, as exact whole hundredths. */
export type Hundredths = number;
export type Grams = number;
/** SQLite has no booleans, so both databases use these. */
export type Bit = 0 | 1;
export type Json = string;

export const toBit = (value: boolean): Bit => (value ? 1 : 0);

export interface InOrganisation {
  /** The organisation's `key`. Every key and index starts with it. */
  org: number;
}

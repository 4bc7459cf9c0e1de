/** How a country writes numbers. */
interface NumberStyle {
  decimal: '.' | ',';
  group: string;
  /** Groups of two above the thousands: 1,50,000. */
  lakh: boolean;
}

// A table, because Hermes, browsers and Node disagree on which locales they
// know, and an amount must read the same on a phone and on its invoice.
const COUNTRIES_BY_STYLE: [NumberStyle, string][] = [
  [{ decimal: '.', group: ',', lakh: true }, 'BD BT IN NP'],
  [{ decimal: '.', group: '’', lakh: false }, 'CH LI'],
  [
    { decimal: ',', group: '.', lakh: false },
    'AD AR AT AZ BA BE BO BR CL CO CY DE DK DZ EC ES GR HR ID IS IT KH LA LU ' +
      'MA MD ME MK NL PY RO RS SI SM TN TR UY VE VN',
  ],
  [
    { decimal: ',', group: '\u00a0', lakh: false },
    'AL AM AO BF BG BJ BY CD CG CI CM CR CV CZ EE FI FR GA GE GN HT HU KG KZ ' +
      'LT LV MC MG ML MZ NE NO PL PT RU SE SK SN TG TJ TM UA UZ ZA',
  ],
];

const DEFAULT_STYLE: NumberStyle = { decimal: '.', group: ',', lakh: false };

export const numberStyleOf = (country: string) =>
  COUNTRIES_BY_STYLE.find(([, codes]) => codes.includes(country))?.[0] ??
  DEFAULT_STYLE;

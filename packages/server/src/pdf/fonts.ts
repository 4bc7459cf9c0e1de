const face = (family: string, weight: string) =>
  require.resolve(
    `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}/${weight}/` +
      `${family.replaceAll(' ', '')}_${weight}.ttf`,
  );

const withBold = [
  'Noto Sans', // Latin, Greek, Cyrillic and Devanagari
  'Noto Sans Mono',
  'Noto Sans Arabic',
  'Noto Sans Bengali',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Hebrew',
  'Noto Sans Kannada',
  'Noto Sans Malayalam',
  'Noto Sans Oriya',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Thai',
];

// Up to 10 MB a weight. The Chinese face also holds Japanese kana and kanji.
const regularOnly = ['Noto Sans SC', 'Noto Sans KR'];

/** The build copies these, and swaps this module for `fonts.bundled.ts`. */
export const fontFiles = [
  ...[...withBold, ...regularOnly].map(family => face(family, '400Regular')),
  ...withBold.map(family => face(family, '700Bold')),
];

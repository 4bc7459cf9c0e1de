import { dark, light } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [lighter, darker] = pair.map(luminance).sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ light, dark }))(
  'all %s text has a contrast of 4.5',
  (_name, colors) => {
    const { text, muted, accent, background, card, field, onFill, fill } =
      colors;
    const tones = Object.values(colors.tones);
    const inks = [text, muted, accent, ...tones.map(tone => tone.text)];
    const pairs = [
      ...inks.flatMap(ink => [
        [ink, background],
        [ink, card],
      ]),
      ...tones.flatMap(tone => [
        [tone.text, tone.wash],
        [accent, tone.wash],
      ]),
      [muted, field],
      [onFill, fill],
    ];
    expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
  },
);

import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const sizes = {
  radius: 8,
  /** The least height and width of anything that can be pressed. */
  target: 44,
  row: 48,
  sidebar: 216,
  /** From this window width, the sidebar replaces the tab bar. */
  wide: 768,
  page: 1080,
  form: 640,
};

/** Above this font scale, what was side by side is stacked, and bars stop growing. */
export const LARGE_TEXT = 1.3;

export const typeScale = {
  largeTitle: { fontSize: 32, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 26, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  action: { fontSize: 17 },
  body: { fontSize: 16 },
  callout: { fontSize: 15 },
  caption: { fontSize: 13 },
  small: { fontSize: 12 },
} satisfies Record<string, TextStyle>;

export const monospace = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, "JetBrains Mono", Menlo, Consolas, monospace',
});

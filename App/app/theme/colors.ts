/** A meaning, drawn in the same colour in pills, banners, icons and text. */
export type Tone =
  'neutral' | 'info' | 'transit' | 'success' | 'warning' | 'danger';

export const light = {
  background: '#F2F2F6',
  card: '#FFFFFF',
  field: '#E4E4E9',
  pressed: '#DCDCE2',
  separator: '#D4D4D9',
  backdrop: '#00000066',
  text: '#0B0B0D',
  muted: '#636369',
  accent: '#0062D1',
  fill: '#0066D9',
  onFill: '#FFFFFF',
  tones: {
    neutral: { text: '#5C5C62', wash: '#E8E8EC' },
    info: { text: '#005CC5', wash: '#DFEBFA' },
    transit: { text: '#4B47C2', wash: '#E8E7FA' },
    success: { text: '#1A6E32', wash: '#DFEFE3' },
    warning: { text: '#9A4500', wash: '#F6E5D6' },
    danger: { text: '#BE0A1C', wash: '#FADFE2' },
  } satisfies Record<Tone, { text: string; wash: string }>,
  ageing: {
    notDue: '#8E8E93',
    days0to30: '#2F80ED',
    days31to60: '#D9A400',
    days61to90: '#EE7A12',
    over90: '#D92D20',
  },
};

export type Colors = typeof light;

export const dark: Colors = {
  background: '#000000',
  card: '#1C1C1E',
  field: '#2A2A2D',
  pressed: '#353538',
  separator: '#38383B',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  muted: '#A1A1A7',
  accent: '#4DA3FF',
  fill: '#0A6CE0',
  onFill: '#FFFFFF',
  tones: {
    neutral: { text: '#B4B4BA', wash: '#303033' },
    info: { text: '#62AEFF', wash: '#132B47' },
    transit: { text: '#ABA8FF', wash: '#29274D' },
    success: { text: '#4CD471', wash: '#14321D' },
    warning: { text: '#FFA733', wash: '#3A2709' },
    danger: { text: '#FF7B73', wash: '#411917' },
  },
  ageing: {
    notDue: '#A9A9AF',
    days0to30: '#4A9BF7',
    days31to60: '#F2C230',
    days61to90: '#F58A1F',
    over90: '#E5372C',
  },
};

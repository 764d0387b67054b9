const brand = {
  navy: '#0d2647',
  navyMid: '#1a3a63',
  navyDeep: '#081a33',
  gold: '#f5a623',
  goldDeep: '#c47f00',
  goldSoft: '#ffe0a3',
  red: '#d42020',
  redDeep: '#991b1b',
  white: '#ffffff',
  onNavy: '#ffffff',
  onNavyMuted: 'rgba(255,255,255,0.7)',
  onGold: '#0d2647',
  glass: 'rgba(255,255,255,0.15)',
  scrim: 'rgba(8,26,51,0.6)',
  clear: 'transparent',
};

const light = {
  ...brand,
  page: '#f5f7fa',
  card: '#ffffff',
  inset: '#f7f9fc',
  hairline: '#eef2f7',
  outline: '#8790a2',
  text: '#0d2647',
  secondary: '#546175',
  inactive: '#5f738f',
  /** A selected or emphasised surface, and what is written on it. */
  strong: '#0d2647',
  onStrong: '#ffffff',
  navyTint: '#e6ecf3',
  goldTint: '#fff7e0',
  goldText: '#8a5a00',
  redTint: '#fff1f2',
  redText: '#d42020',
  green: '#12833c',
  greenTint: '#e9f8ee',
  greenText: '#0f7034',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...brand,
  page: '#0b1523',
  card: '#121f33',
  inset: '#0e1a2c',
  hairline: '#1d2c42',
  outline: '#667996',
  text: '#e8eef7',
  secondary: '#93a4bd',
  inactive: '#93a4bd',
  strong: '#d5e0f0',
  onStrong: '#0d2647',
  navyTint: '#1d2f4b',
  goldTint: '#33290f',
  goldText: '#f7c163',
  redTint: '#3a171c',
  redText: '#ff8f8f',
  green: '#3fbf6f',
  greenTint: '#11301f',
  greenText: '#6fd998',
};

export const colorSchemes = { light, dark };

/** Each tone's tint, the text that reads on it, and its solid form for stripes and bars. */
export const TONES = {
  navy: { tint: 'navyTint', ink: 'text', solid: 'strong' },
  gold: { tint: 'goldTint', ink: 'goldText', solid: 'gold' },
  red: { tint: 'redTint', ink: 'redText', solid: 'red' },
  green: { tint: 'greenTint', ink: 'greenText', solid: 'green' },
  grey: { tint: 'hairline', ink: 'secondary', solid: 'outline' },
} satisfies Record<string, Record<'tint' | 'ink' | 'solid', ColorName>>;

export type Tone = keyof typeof TONES;

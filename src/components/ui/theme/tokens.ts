// tailwind.config.js reads this file too, so it imports nothing.

const light = {
  brand: '#0B5563',
  onBrand: '#FFFFFF',
  onBrandMuted: '#CFE8EC',
  action: '#0B6B7C',
  onAction: '#FFFFFF',
  actionTint: '#E0F1F3',
  highlight: '#FFC53D',
  onHighlight: '#12222A',
  page: '#F4F6F7',
  card: '#FFFFFF',
  line: '#DFE6E9',
  ink: '#12222A',
  muted: '#55666F',
  neutral: '#44545C',
  good: '#13693A',
  goodTint: '#DDF4E4',
  info: '#1B4FA8',
  infoTint: '#E1ECFD',
  caution: '#7A4B00',
  cautionTint: '#FFF0C7',
  danger: '#B42318',
  dangerTint: '#FDE5E2',
  scrim: '#0C1519',
};

export type Palette = typeof light;
export type Color = keyof Palette;

const dark: Palette = {
  ...light,
  brand: '#0A3540',
  action: '#5CCBDB',
  onAction: '#06262D',
  actionTint: '#143840',
  page: '#0C1519',
  card: '#16242A',
  line: '#273940',
  ink: '#EAF2F4',
  muted: '#9DB0B8',
  neutral: '#B7C6CC',
  good: '#7BDDA0',
  goodTint: '#123523',
  info: '#9CC0FF',
  infoTint: '#15294A',
  caution: '#FFD479',
  cautionTint: '#3B2C09',
  danger: '#FF9D92',
  dangerTint: '#421814',
  scrim: '#000000',
};

export const palettes = {light, dark};

/** Paint for drawings, signatures and video, which look the same by day and by night. */
export const paint = {
  white: '#FFFFFF',
  black: '#000000',
  outline: light.ink,
  steel: '#9DB0B8',
  mist: light.line,
  glass: '#BFE3EA',
  aqua: dark.action,
  sky: '#C7DAFB',
  yellow: light.highlight,
};

export const radii = {control: 12, card: 14, sheet: 22};

export const shadows = {
  card: {boxShadow: '0 1px 3px rgba(18, 34, 42, 0.1)'},
  floating: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)'},
};

export const typeScale = {
  display: {fontSize: 44, lineHeight: 50},
  figure: {fontSize: 26, lineHeight: 32},
  title: {fontSize: 21, lineHeight: 27},
  button: {fontSize: 17, lineHeight: 22},
  reading: {fontSize: 16, lineHeight: 24},
  body: {fontSize: 16, lineHeight: 22},
  small: {fontSize: 14, lineHeight: 19},
  tag: {fontSize: 13, lineHeight: 17},
  caption: {fontSize: 12, lineHeight: 16},
};

/** "actionTint" → "action-tint", as in the class `bg-action-tint`. */
export const cssNameOf = (color: string) => color.replace(/[A-Z]/g, '-$&').toLowerCase();

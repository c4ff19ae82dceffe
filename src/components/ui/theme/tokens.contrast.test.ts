import {palettes, type Color} from './tokens';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(...colors: [string, string]): number {
  const levels = colors.map(hex => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const meanings = ['action', 'good', 'info', 'caution', 'danger'] as const;
const textOnGrounds: [Color, Color[]][] = [
  ['ink', ['page', 'card', 'line']],
  ['muted', ['page', 'card', 'actionTint']],
  ['neutral', ['line']],
  ['onBrandMuted', ['brand']],
  ['onAction', ['action', 'danger']],
  ['onHighlight', ['highlight']],
  ...meanings.map((tone): [Color, Color[]] => [tone, ['page', 'card', `${tone}Tint`]]),
];

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5 on its grounds',
  (_, palette) => {
    const tooFaint = textOnGrounds.flatMap(([text, grounds]) =>
      grounds
        .filter(ground => contrast(palette[text], palette[ground]) < 4.5)
        .map(ground => `${text} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  },
);

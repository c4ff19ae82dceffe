import {createContext, useContext} from 'react';
import {palettes, typeScale, type Color} from './tokens';

export {paint, radii, shadows, type Color, type Palette} from './tokens';

interface Theme {
  scheme: keyof typeof palettes;
  textScale: number;
}

export const ThemeContext = createContext<Theme>({scheme: 'light', textScale: 1});

export const useTheme = () => useContext(ThemeContext);

/** Colours as values, for what takes no class: SVG, navigation and native controls. */
export const usePalette = () => palettes[useTheme().scheme];

/** A step of the type scale at the text size that the person chose. */
export function useTypeSize(step: keyof typeof typeScale) {
  const {textScale} = useTheme();
  const {fontSize, lineHeight} = typeScale[step];
  // The one large figure is legible at any setting, and has no room to grow.
  const scale = step === 'display' ? 1 : textScale;
  return {fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale)};
}

/** Each meaning as a pastel ground and the colour that reads on it. */
export const tones = {
  neutral: {ground: 'bg-line', color: 'muted'},
  action: {ground: 'bg-action-tint', color: 'action'},
  good: {ground: 'bg-good-tint', color: 'good'},
  info: {ground: 'bg-info-tint', color: 'info'},
  caution: {ground: 'bg-caution-tint', color: 'caution'},
  danger: {ground: 'bg-danger-tint', color: 'danger'},
} satisfies Record<string, {ground: string; color: Color}>;

export type Tone = keyof typeof tones;

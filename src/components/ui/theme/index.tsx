import {createContext, useContext} from 'react';
import {palettes, typeScale, type Color} from './tokens';

export {paint, shadows, type Color} from './tokens';

// WCAG's 200%. iOS alone goes to 357%, where a header and a footer would fill the screen.
export const MAX_TEXT_SCALE = 2;

interface Theme {
  scheme: keyof typeof palettes;
  /** The app's own text size setting. React Native applies the system's font scale on top. */
  appTextScale: number;
  /** Both scales combined, for layouts that depend on the rendered size of text. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({scheme: 'light', appTextScale: 1, textScale: 1});

export const useTheme = () => useContext(ThemeContext);

/** Colours as values, for what takes no class: SVG, navigation and native controls. */
export const usePalette = () => palettes[useTheme().scheme];

/** A step of the type scale at the text size that the person chose. */
export function useTypeSize(step: keyof typeof typeScale) {
  const {appTextScale} = useTheme();
  const {fontSize, lineHeight} = typeScale[step];
  // The one large figure is legible at any setting, and has no room to grow.
  const scale = step === 'display' ? 1 : appTextScale;
  return {fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale)};
}

/** The `maxFontSizeMultiplier` that keeps `step` within MAX_TEXT_SCALE. */
export function useMaxFontSizeMultiplier(step: keyof typeof typeScale) {
  const {appTextScale} = useTheme();
  return step === 'display' ? 1 : MAX_TEXT_SCALE / appTextScale;
}

/** The pastel ground of each meaning. The colour of the same name reads on it. */
export const tints = {
  neutral: 'bg-line',
  action: 'bg-action-tint',
  good: 'bg-good-tint',
  info: 'bg-info-tint',
  caution: 'bg-caution-tint',
  danger: 'bg-danger-tint',
} satisfies Partial<Record<Color, string>>;

export type Tone = keyof typeof tints;

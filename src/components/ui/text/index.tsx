import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {useMaxFontSizeMultiplier, usePalette, useTypeSize, type Color} from '../theme';

const weights = {regular: '400', medium: '500', bold: '700'} as const;

const variants = {
  display: {step: 'display', weight: 'bold', tone: 'ink'},
  figure: {step: 'figure', weight: 'bold', tone: 'ink'},
  title: {step: 'title', weight: 'bold', tone: 'ink'},
  button: {step: 'button', weight: 'medium', tone: 'action'},
  strong: {step: 'body', weight: 'medium', tone: 'ink'},
  body: {step: 'body', weight: 'regular', tone: 'ink'},
  reading: {step: 'reading', weight: 'regular', tone: 'ink'},
  label: {step: 'small', weight: 'medium', tone: 'ink'},
  small: {step: 'small', weight: 'regular', tone: 'muted'},
  tag: {step: 'tag', weight: 'medium', tone: 'muted'},
  caption: {step: 'caption', weight: 'regular', tone: 'muted'},
  overline: {step: 'caption', weight: 'medium', tone: 'muted'},
} as const;

const capitals = {textTransform: 'uppercase', letterSpacing: 0.6} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Color;
  weight?: keyof typeof weights;
}

export function Text({variant = 'body', tone, weight, style, ...props}: TextProps) {
  const preset = variants[variant];
  const size = useTypeSize(preset.step);
  const maxFontSizeMultiplier = useMaxFontSizeMultiplier(preset.step);
  const color = usePalette()[tone ?? preset.tone];
  const fontWeight = weights[weight ?? preset.weight];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[{...size, color, fontWeight}, variant === 'overline' && capitals, style]}
      {...props}
    />
  );
}

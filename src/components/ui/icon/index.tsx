import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {usePalette, type Color} from '../theme';

interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: Color;
}

export function Icon({as: Glyph, size = 22, tone = 'ink'}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[tone]} />
    </View>
  );
}

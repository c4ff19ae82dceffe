import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';
import {tints, type Tone} from '../theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
  'aria-label'?: string;
}

export function Badge({label, tone = 'neutral', icon, onPress, ...props}: BadgeProps) {
  const pill = (
    <View
      className={`shrink flex-row items-center gap-1 rounded-full px-[11px] py-1 ${tints[tone]}`}>
      {icon && <Icon as={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );

  // The outer row keeps the pill as wide as its words, in a row or a column.
  return onPress ? (
    <Pressable onPress={onPress} className="min-h-12 min-w-12 flex-row items-center" {...props}>
      {pill}
    </Pressable>
  ) : (
    <View className="max-w-full flex-row items-center">{pill}</View>
  );
}

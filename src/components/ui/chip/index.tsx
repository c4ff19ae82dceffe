import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {CountBubble} from '../count-bubble';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** For a secondary row of chips, directly under a filled row. */
  outlined?: boolean;
  icon?: LucideIcon;
  count?: number;
  role?: 'button' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  selected = false,
  outlined = false,
  icon,
  count = 0,
  role = 'button',
  ...props
}: ChipProps) {
  const tone = selected ? 'onAction' : 'ink';
  const unselectedBackground = outlined ? 'border border-line bg-card' : 'bg-line';
  const background = selected ? 'bg-action' : unselectedBackground;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className="min-w-12 max-w-full py-1.5"
      {...props}>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-[15px] py-1 ${background}`}>
        {icon && <Icon as={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        <CountBubble count={count} className="-mr-1.5" />
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Breaks into lines. Otherwise the row scrolls sideways, out to the screen's edges. */
  wrap?: boolean;
  role?: 'radiogroup';
  'aria-label'?: string;
}

export function ChipRow({wrap, ...props}: ChipRowProps) {
  if (wrap) return <View className="-my-1.5 flex-row flex-wrap gap-x-2" {...props} />;
  return (
    <View className="-mx-5 -my-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-5" {...props} />
      </ScrollView>
    </View>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & {wrap?: boolean}) {
  return (
    <ChipRow role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

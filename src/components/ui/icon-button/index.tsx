import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import type {PressableProps} from 'react-native';
import {CountBubble} from '../count-bubble';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import type {Color} from '../theme';

const iconButtonStyle = tva({
  base: 'h-12 w-12 items-center justify-center',
  variants: {
    variant: {
      plain: '',
      header: '',
      tinted: 'rounded-control bg-action-tint',
      filled: 'rounded-full bg-action',
    },
    disabled: {true: 'opacity-40'},
  },
});

const iconTones = {
  plain: 'action',
  header: 'onBrand',
  tinted: 'action',
  filled: 'onAction',
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof iconTones;
  tone?: Color;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = iconTones[variant],
  count = 0,
  disabled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      disabled={disabled}
      className={iconButtonStyle({variant, disabled, class: className})}
      {...props}>
      <Icon as={icon} size={24} tone={tone} />
      <CountBubble count={count} className="absolute bottom-[26px] left-[26px]" />
    </Pressable>
  );
}

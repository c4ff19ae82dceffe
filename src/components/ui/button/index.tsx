import {tva} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Spinner} from '../spinner';
import {Text} from '../text';
import {useSinglePress} from './useSinglePress';

const buttonStyle = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-control px-3 py-2',
  variants: {
    variant: {
      primary: 'bg-action',
      outline: 'border border-line',
      danger: 'bg-danger',
      ghost: '',
      dashed: 'border border-dashed border-muted/40',
    },
    size: {large: 'min-h-[52px]', medium: 'min-h-12'},
    disabled: {true: 'opacity-40'},
  },
});

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'outline' | 'danger' | 'ghost' | 'dashed';
  /** The label's colour on the variants that have no fill. */
  tone?: 'action' | 'danger' | 'onBrand';
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'action',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  className,
  'aria-label': spokenLabel = label,
}: ButtonProps) {
  const {press, working, locked} = useSinglePress(onPress);
  const labelTone = variant === 'primary' || variant === 'danger' ? 'onAction' : tone;
  const isBusy = busy || working;

  return (
    <Pressable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled || busy || locked}
      onPress={press}
      className={buttonStyle({variant, size, disabled, class: className})}>
      {isBusy ? <Spinner tone={labelTone} /> : icon && <Icon as={icon} tone={labelTone} />}
      <Text
        variant={size === 'large' ? 'button' : 'strong'}
        tone={labelTone}
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

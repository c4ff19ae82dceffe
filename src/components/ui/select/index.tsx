import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Field, fieldBoxStyle, type FieldProps} from '../field';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';

interface SelectProps extends FieldProps {
  /** What is chosen, in words. */
  text?: string;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like an input, and opens a sheet to pick its value. */
export function Select({
  text,
  placeholder = 'Choose',
  icon = ChevronDown,
  onPress,
  ...field
}: SelectProps) {
  return (
    <Field {...field}>
      <Pressable
        aria-label={`${field.label}: ${text || placeholder}`}
        onPress={onPress}
        className={fieldBoxStyle({invalid: !!field.error, class: 'px-3.5 py-2'})}>
        <Text tone={text ? 'ink' : 'muted'} className="shrink grow">
          {text || placeholder}
        </Text>
        <Icon as={icon} size={20} tone="muted" />
      </Pressable>
    </Field>
  );
}

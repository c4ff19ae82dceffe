import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Icon} from '../icon';
import {Pressable} from '../pressable';
import {Text} from '../text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Shows the box alone. The label is still spoken. */
  hideLabel?: boolean;
}

export function Checkbox({label, checked, onChange, hideLabel}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={`min-h-12 flex-row items-center gap-3 ${hideLabel ? 'w-12 justify-center' : ''}`}>
      <View
        className={`h-6 w-6 items-center justify-center rounded-md ${checked ? 'bg-action' : 'border-2 border-muted'}`}>
        {checked && <Icon as={Check} size={18} tone="onAction" />}
      </View>
      {!hideLabel && <Text className="shrink">{label}</Text>}
    </Pressable>
  );
}

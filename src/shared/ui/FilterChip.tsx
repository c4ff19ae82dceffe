import type {LucideIcon} from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import {Chip} from '@/components/ui/chip';

interface FilterChipProps {
  label: string;
  icon: LucideIcon;
  /** Undefined while the filter is unset. */
  valueLabel?: string;
  onOpen: () => void;
  onClear: () => void;
}

/** An unset filter's chip opens its picker. A set filter's chip clears it. */
export function FilterChip({label, icon, valueLabel, onOpen, onClear}: FilterChipProps) {
  if (!valueLabel) return <Chip outlined icon={icon} label={label} onPress={onOpen} />;
  return (
    <Chip
      selected
      icon={X}
      label={valueLabel}
      aria-label={`Clear ${valueLabel}`}
      onPress={onClear}
    />
  );
}

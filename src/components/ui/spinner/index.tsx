import {ActivityIndicator} from 'react-native';
import {usePalette, type Color} from '../theme';

interface SpinnerProps {
  label?: string;
  tone?: Color;
  size?: 'small' | 'large';
}

export function Spinner({label = 'Loading', tone = 'action', size}: SpinnerProps) {
  // ActivityIndicator does not map `aria-label` to its native view.
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={usePalette()[tone]}
      size={size}
    />
  );
}

import {View} from 'react-native';
import {Text} from '../text';

interface FactProps {
  label: string;
  value: string | number;
  className?: string;
}

export function Fact({label, value, className = ''}: FactProps) {
  return (
    <View accessible className={`max-w-full ${className}`}>
      <Text variant="small">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

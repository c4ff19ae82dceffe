import PenLine from 'lucide-react-native/icons/pen-line';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import type {DocumentAction} from '../../model/useDocument';

const BUTTON_PROPS = {
  decline: {label: 'Decline', variant: 'outline', className: 'grow'},
  sign: {label: 'Sign', icon: PenLine, className: 'grow-[4]'},
  withdraw: {label: 'Withdraw', variant: 'outline', tone: 'danger', className: 'grow'},
} as const;

interface ActionButtonsProps {
  actions: DocumentAction[];
  onPress: (action: DocumentAction) => void;
}

export function ActionButtons({actions, onPress}: ActionButtonsProps) {
  return (
    <View className="flex-row gap-3">
      {actions.map(action => (
        <Button key={action} {...BUTTON_PROPS[action]} onPress={() => onPress(action)} />
      ))}
    </View>
  );
}

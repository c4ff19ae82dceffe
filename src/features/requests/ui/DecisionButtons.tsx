import type {HrRequest} from '@vanside/contract';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import type {DraftDecision} from '../model/useDecisionForm';

interface DecisionButtonsProps {
  request: HrRequest;
  size?: 'medium';
  onPress: (decision: DraftDecision) => void;
}

export function DecisionButtons({request, size, onPress}: DecisionButtonsProps) {
  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        size={size}
        label="Deny"
        className="flex-1"
        onPress={() => onPress({request, status: 'Denied'})}
      />
      <Button
        size={size}
        label="Approve"
        className="flex-1"
        onPress={() => onPress({request, status: 'Approved'})}
      />
    </View>
  );
}

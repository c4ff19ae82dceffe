import type {SafetyEventState} from '@vanside/contract';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {STATE_STYLES} from './appearance';

export function StateLabel({state}: {state: SafetyEventState}) {
  const {icon, tone} = STATE_STYLES[state];
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon as={icon} size={14} tone={tone} />
      <Text variant="tag" tone={tone} weight={state === 'New' ? 'bold' : 'medium'}>
        {state}
      </Text>
    </View>
  );
}

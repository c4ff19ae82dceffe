import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {useAbsoluteDates} from '../model/useAbsoluteDates';

export function OpenedIndicator({openedAt}: {openedAt: string | null}) {
  const {formatInstantDate} = useAbsoluteDates();
  const tone = openedAt ? 'muted' : 'caution';
  return (
    <View className="flex-row items-center gap-1 pt-0.5">
      <Icon as={openedAt ? Eye : EyeOff} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {openedAt ? `Opened ${formatInstantDate(openedAt)}` : 'Not opened'}
      </Text>
    </View>
  );
}

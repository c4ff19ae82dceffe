import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {Icon} from '../icon';
import {tints, type Tone} from '../theme';

export function IconTile({icon, tone = 'action'}: {icon: LucideIcon; tone?: Tone}) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-control ${tints[tone]}`}>
      <Icon as={icon} tone={tone} />
    </View>
  );
}

import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {changeInWords} from '@/entities/score';

function getDeltaStyle(delta: number) {
  if (delta > 0) return {icon: TrendingUp, tone: 'good'} as const;
  if (delta < 0) return {icon: TrendingDown, tone: 'danger'} as const;
  return {icon: MoveRight, tone: 'muted'} as const;
}

interface ScoreDeltaProps {
  delta: number | undefined;
  isLatestWeek: boolean;
}

export function ScoreDelta({delta, isLatestWeek}: ScoreDeltaProps) {
  if (delta === undefined) return <Text variant="small">No score the week before</Text>;
  const {icon, tone} = getDeltaStyle(delta);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon as={icon} size={18} tone={tone} />
      <Text variant="label" tone={tone} className="shrink">
        {changeInWords(delta, isLatestWeek ? 'last week' : 'the week before')}
      </Text>
    </View>
  );
}

import {View} from 'react-native';
import {ChipGroup} from '@/components/ui/chip';
import type {ScreenParams} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {useReviews} from './useReviews';

export function ReviewsScreen({panel}: ScreenParams['Reviews']) {
  const {panels, summary, chosen, choose} = useReviews(panel);
  return (
    <Screen title="Reviews" subtitle={summary} scroll={false}>
      <View className="px-5 pt-4">
        <ChipGroup label="Review" options={panels} value={chosen?.value} onChange={choose} />
      </View>
      <View className="flex-1">{chosen && <chosen.component />}</View>
    </Screen>
  );
}

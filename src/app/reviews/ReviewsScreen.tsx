import {View} from 'react-native';
import {ChipGroup} from '@/components/ui/chip';
import type {ScreenParams} from '@/shared/navigation';
import {Screen} from '@/shared/ui/Screen';
import {useReviews} from './useReviews';

export function ReviewsScreen({panel}: ScreenParams['Reviews']) {
  const {panels, summary, selectedPanel, selectPanel} = useReviews(panel);
  return (
    <Screen title="Reviews" subtitle={summary} scroll={false}>
      {/* Overlaps the top padding of the panel, so that scrolled rows are clipped below the chips. */}
      <View className="z-10 -mb-2.5 bg-page px-5 pb-2.5 pt-4">
        <ChipGroup
          label="Review"
          options={panels}
          value={selectedPanel?.value}
          onChange={selectPanel}
        />
      </View>
      <View className="flex-1">{selectedPanel && <selectedPanel.component />}</View>
    </Screen>
  );
}

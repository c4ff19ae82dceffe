import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {countOf} from '@vanside/contract';
import {
  REVIEW_PANELS,
  type ReviewPanel,
  type ReviewPanelName,
  type ScreenParams,
} from '@/shared/navigation';
import {gather} from '../features';

const supplied = gather('reviewPanels');
const panels = REVIEW_PANELS.flatMap(value => {
  const panel = supplied[value];
  return panel ? {...panel, value} : [];
});

const useCounted = <Panel extends ReviewPanel>(panel: Panel) => ({
  ...panel,
  count: panel.useCount?.() ?? 0,
});

// The panels are fixed when the app loads, so their hooks run in the same order every time.
const useCountedPanels = () => panels.map(useCounted);

export const useReviewsTotal = () => useCountedPanels().reduce((sum, {count}) => sum + count, 0);

export function useReviews(wanted?: ReviewPanelName) {
  const navigation = useNavigation<NavigationProp<Pick<ScreenParams, 'Reviews'>>>();
  const waiting = useCountedPanels().filter(({count}) => count > 0);

  return {
    panels,
    summary: waiting.map(({count, noun}) => countOf(count, noun)).join(' · ') || 'Nothing waiting',
    chosen: panels.find(({value}) => value === wanted) ?? panels[0],
    choose: (panel: ReviewPanelName) => navigation.setParams({panel}),
  };
}

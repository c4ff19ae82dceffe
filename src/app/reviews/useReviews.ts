import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';
import {
  REVIEW_PANELS,
  type ReviewPanel,
  type ReviewPanelName,
  type ScreenParams,
} from '@/shared/navigation';
import {gather} from '../features';
import {formatReviewsSummary} from './summary';

const supplied = gather('reviewPanels');
const panels = REVIEW_PANELS.flatMap(value => {
  const panel = supplied[value];
  return panel ? {...panel, value} : [];
});

const usePanelCount = (panel: ReviewPanel) => ({
  noun: panel.noun,
  count: panel.useCount ? panel.useCount() : 0,
});

// `panels` is fixed when the app loads, so the hooks run in the same order on every render.
const usePanelCounts = () => panels.map(usePanelCount);

export const useReviewsTotal = () => usePanelCounts().reduce((sum, {count = 0}) => sum + count, 0);

export function useReviews(panelName?: ReviewPanelName) {
  const navigation = useNavigation<NavigationProp<Pick<ScreenParams, 'Reviews'>>>();

  return {
    panels,
    summary: preventSegmentBreaks(formatReviewsSummary(usePanelCounts())),
    selectedPanel: panels.find(({value}) => value === panelName) ?? panels[0],
    selectPanel: (panel: ReviewPanelName) => navigation.setParams({panel}),
  };
}

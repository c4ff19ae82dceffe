import {Text} from '@/components/ui/text';
import {WeekArrows, type WeekNavigation} from './WeekArrows';

export function WeekPager({pager}: {pager: WeekNavigation & {title: string}}) {
  return (
    <WeekArrows pager={pager} variant="tinted">
      <Text
        variant="button"
        tone="ink"
        role="heading"
        aria-level={2}
        className="flex-1 text-center">
        {pager.title}
      </Text>
    </WeekArrows>
  );
}

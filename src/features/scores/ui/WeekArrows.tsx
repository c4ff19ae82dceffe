import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/icon-button';

/** An undefined callback disables its arrow. */
export interface WeekNavigation {
  selectPreviousWeek?: () => void;
  selectNextWeek?: () => void;
}

interface WeekArrowsProps {
  pager: WeekNavigation;
  variant: 'header' | 'tinted';
  /** Rendered between the arrows. */
  children?: ReactNode;
}

export function WeekArrows({pager, variant, children}: WeekArrowsProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        variant={variant}
        icon={ChevronLeft}
        label="Earlier week"
        disabled={!pager.selectPreviousWeek}
        onPress={pager.selectPreviousWeek}
      />
      {children}
      <IconButton
        variant={variant}
        icon={ChevronRight}
        label="Later week"
        disabled={!pager.selectNextWeek}
        onPress={pager.selectNextWeek}
      />
    </View>
  );
}

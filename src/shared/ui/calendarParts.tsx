import {dateInWords} from '@vanside/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {createContext, useContext} from 'react';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {IconButton} from '@/components/ui/icon-button';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export interface CalendarDates {
  /** The fleet's date, which may not be the phone's. */
  today: string;
  value?: string | null;
  min?: string;
  max?: string;
  range?: {start?: string | null; end?: string | null};
}

export const CalendarDatesContext = createContext<Partial<CalendarDates>>({});

interface MonthHeaderProps {
  month: {toString: (pattern: string) => string};
  addMonth: (count: number) => void;
}

export function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const {min, max} = useContext(CalendarDatesContext);
  const shown = month.toString('yyyy-MM');
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <IconButton
          variant="tinted"
          icon={ChevronLeft}
          label="Previous month"
          disabled={min?.startsWith(shown)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="strong" className="flex-1 text-center">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          variant="tinted"
          icon={ChevronRight}
          label="Next month"
          disabled={max?.startsWith(shown)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} variant="caption" className="flex-1 text-center">
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  onPress?: (date?: DateData) => void;
}

export function DayCell({date, onPress}: DayCellProps) {
  const {today, value, min, max, range} = useContext(CalendarDatesContext);
  if (!date) return null;

  const day = date.dateString;
  const {start, end} = range ?? {};
  const chosen = day === value;
  const disabled = day < (min ?? day) || day > (max ?? day);
  const inRange = day === start || day === end || (!!start && !!end && day > start && day < end);
  const ground = chosen ? 'bg-action' : inRange ? 'bg-action-tint' : '';
  const spoken = [
    dateInWords(day, 'dddd, MMMM D, YYYY'),
    day === today && 'today',
    chosen && 'selected',
  ];

  return (
    <Pressable
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      className={`h-12 w-full p-0.5 ${disabled ? 'opacity-30' : ''}`}>
      <View
        className={`flex-1 items-center justify-center rounded-control ${ground} ${day === today ? 'border border-action' : ''}`}>
        <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'onAction' : 'ink'}>
          {date.day}
        </Text>
      </View>
    </Pressable>
  );
}

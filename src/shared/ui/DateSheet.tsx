import {Calendar} from 'react-native-calendars';
import {Sheet} from '@/components/ui/sheet';
import {CalendarDatesContext, DayCell, MonthHeader, type CalendarDates} from './calendarParts';

// Room for six weeks, so that the month buttons stay under the thumb from month to month.
const MONTH_HEIGHT = 6 * 48;

const calendarTheme = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': {container: {}, monthView: {height: MONTH_HEIGHT}},
};

interface DateSheetProps extends CalendarDates {
  open: boolean;
  onClose: () => void;
  title: string;
  onPick: (date: string) => void;
}

export function DateSheet({open, onClose, title, onPick, ...dates}: DateSheetProps) {
  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <CalendarDatesContext value={dates}>
        <Calendar
          current={dates.value || dates.range?.start || dates.today}
          hideExtraDays
          theme={calendarTheme}
          customHeader={MonthHeader}
          dayComponent={DayCell}
          onDayPress={({dateString}) => {
            onPick(dateString);
            onClose();
          }}
        />
      </CalendarDatesContext>
    </Sheet>
  );
}

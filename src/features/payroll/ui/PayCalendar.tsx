import {dateInWords, type PayPeriod, type PayrollEntry} from '@vanside/contract';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Icon} from '@/components/ui/icon';
import {Text} from '@/components/ui/text';
import {tints} from '@/components/ui/theme';
import {useToday} from '@/shared/lib';
import {PAY_DAY_TYPES} from '../model/dayTypes';
import {buildCalendarMonths} from '../model/periods';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

function DayCell({date, entry}: {date: string; entry: PayrollEntry}) {
  const isToday = date === useToday();
  const dayType = PAY_DAY_TYPES.find(({datesField}) => entry[datesField].includes(date));
  const background = dayType ? tints[dayType.tone] : 'bg-page';
  const border = isToday ? 'border-action' : 'border-transparent';

  return (
    <View
      accessible
      role="img"
      aria-label={`${dateInWords(date, 'dddd, MMMM D')}: ${dayType?.label ?? 'No route'}`}
      className={`min-h-12 grow items-center rounded-lg border py-1 ${background} ${border}`}>
      <Text variant="label" tone={dayType?.tone ?? 'muted'}>
        {dateInWords(date, 'D')}
      </Text>
      {dayType && <Icon as={dayType.icon} size={16} tone={dayType.tone} />}
    </View>
  );
}

export function PayCalendar({entry, period}: {entry: PayrollEntry; period: PayPeriod}) {
  return (
    <>
      {buildCalendarMonths(period).map(({firstDate, weeks}) => (
        <View key={firstDate} className="gap-1">
          <Text variant="strong">{dateInWords(firstDate, 'MMMM YYYY')}</Text>
          <View aria-hidden className="flex-row gap-1">
            {WEEKDAY_INITIALS.map((initial, index) => (
              <Text key={index} variant="caption" className="flex-1 text-center">
                {initial}
              </Text>
            ))}
          </View>
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} className="flex-row gap-1">
              {week.map((date, dayIndex) => (
                <View key={dayIndex} className="flex-1">
                  {date !== null && <DayCell date={date} entry={entry} />}
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
      <View aria-hidden className="flex-row flex-wrap gap-2">
        {PAY_DAY_TYPES.map(({label, icon, tone}) => (
          <Badge key={label} label={label} icon={icon} tone={tone} />
        ))}
      </View>
    </>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import Sun from 'lucide-react-native/icons/sun';
import Truck from 'lucide-react-native/icons/truck';

/** The presentation of each type of pay day, and the PayrollEntry field that lists its dates. */
export const PAY_DAY_TYPES = [
  {
    datesField: 'routedDates',
    label: 'Routed',
    totalLabel: 'Days routed',
    icon: Truck,
    tone: 'good',
  },
  {
    datesField: 'timeOffDates',
    label: 'Time off',
    totalLabel: 'Days off',
    icon: Sun,
    tone: 'info',
  },
  {
    datesField: 'callOutDates',
    label: 'Call-out',
    totalLabel: 'Call-outs',
    icon: CalendarX,
    tone: 'caution',
  },
] as const;

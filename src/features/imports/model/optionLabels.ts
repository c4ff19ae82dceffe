import {addDays, dateInWords, type OfferedOptions} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';

// In prompt order. dateOrder is first because its value can resolve date and weekStart.
const OPTION_NAMES = [
  'dateOrder',
  'date',
  'weekStart',
  'station',
  'leadMinutes',
  'severity',
] as const;
export type OptionName = (typeof OPTION_NAMES)[number];

type OptionValues = {[Name in OptionName]: NonNullable<OfferedOptions[Name]>};

interface OptionLabels<Value> {
  icon: LucideIcon;
  /** The label of the button that opens the option's sheet, and the sheet's title. */
  prompt: string;
  /** Shown while the option is null. */
  explanation: string;
  formatValue: (value: Value) => string;
}

export const OPTION_LABELS: {[Name in OptionName]: OptionLabels<OptionValues[Name]>} = {
  dateOrder: {
    icon: CalendarCog,
    prompt: 'Say how dates are written',
    explanation: "Do this file's dates put the month or the day first? Your answer is remembered.",
    formatValue: order => (order === 'month-first' ? 'Month first' : 'Day first'),
  },
  date: {
    icon: Calendar,
    prompt: 'Choose the date',
    explanation: "This file doesn't say which day it is for.",
    formatValue: date => dateInWords(date, 'ddd, MMM D'),
  },
  weekStart: {
    icon: Calendar,
    prompt: 'Choose the week',
    explanation: "This file doesn't say which week it is for.",
    formatValue: weekStart =>
      `${dateInWords(weekStart)} – ${dateInWords(addDays(weekStart, 6), 'MMM D, YYYY')}`,
  },
  station: {
    icon: Warehouse,
    prompt: 'Name the station',
    explanation: "This file doesn't say which station its routes leave from.",
    formatValue: station => station,
  },
  leadMinutes: {
    icon: Clock,
    prompt: 'Set the time to report',
    explanation:
      'This file gives departure times. How long before that do drivers report? Your answer is remembered.',
    formatValue: minutes => (minutes ? `Report ${minutes} min early` : 'Report at departure'),
  },
  severity: {
    icon: TriangleAlert,
    prompt: 'Choose the severity',
    explanation: "This file doesn't say how severe its events were.",
    formatValue: severity => `${severity} severity`,
  },
};

function describeOption<Name extends OptionName>(name: Name, value: OptionValues[Name] | null) {
  const {formatValue, ...labels} = OPTION_LABELS[name];
  return {name, ...labels, valueLabel: value === null ? null : formatValue(value)};
}

/** The options that apply to a file. `valueLabel` is null for an option that needs a value. */
export const describeOptions = (options: OfferedOptions) =>
  OPTION_NAMES.flatMap(name =>
    options[name] === undefined ? [] : describeOption(name, options[name]),
  );

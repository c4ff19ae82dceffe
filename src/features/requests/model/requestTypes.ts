import type {RequestType} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';

interface RequestTypeDisplay {
  label: string;
  icon: LucideIcon;
  privacyNotice: string;
  reasonPlaceholder: string;
  submitLabel: string;
  successMessage: string;
}

export const REQUEST_TYPE_DISPLAY: Record<RequestType, RequestTypeDisplay> = {
  TimeOff: {
    label: 'Time off',
    icon: CalendarDays,
    privacyNotice: 'Only HR reads your reason. Dispatch sees the dates once they are approved.',
    reasonPlaceholder: 'Why you need these days',
    submitLabel: 'Send request',
    successMessage: 'Request sent to HR',
  },
  CallOut: {
    label: 'Call-out',
    icon: CalendarX,
    privacyNotice: "Dispatch is told right away that you can't work. Only HR reads your reason.",
    reasonPlaceholder: "Why you can't work",
    submitLabel: 'Send call-out',
    successMessage: 'Call-out sent. Dispatch has been told.',
  },
  Concern: {
    label: 'Concern',
    icon: Lock,
    privacyNotice: "Only HR reads a concern. Dispatch isn't told that you raised one.",
    reasonPlaceholder: 'What happened, and what would help',
    submitLabel: 'Send to HR',
    successMessage: 'Concern sent to HR',
  },
};

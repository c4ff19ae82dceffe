import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import {EmptyState} from '@/shared/ui/EmptyState';

export interface NoRouteProps {
  isCurrent: boolean;
  /** Set when the driver is absent today. */
  absenceNotice?: {title: string; message: string};
}

export function NoRoute({isCurrent, absenceNotice}: NoRouteProps) {
  if (absenceNotice) return <EmptyState icon={CalendarOff} tone="info" {...absenceNotice} />;
  if (!isCurrent) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="caution"
        title="Today's route hasn't loaded"
        message="If you have one, it shows here as soon as you have a signal."
      />
    );
  }
  return (
    <EmptyState
      icon={Route}
      title="No route assigned yet"
      message="It shows here as soon as dispatch assigns it. Pull down to check."
    />
  );
}

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {Banner} from '@/components/ui/banner';
import {Skeleton} from '@/components/ui/skeleton';
import {NotificationBell, NotificationPermissionBanner} from '@/entities/notification';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useHome} from '../model/useHome';
import {DayCard} from './DayCard';
import {InspectionCard} from './InspectionCard';
import {Shortcuts} from './Shortcuts';
import {Updates} from './Updates';

const skeleton = (
  <>
    <Skeleton className="h-44" />
    <Skeleton className="h-36" />
  </>
);

export function HomeScreen() {
  const {title, subtitle, query, isCurrent, absenceNotice} = useHome();

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={<NotificationBell />}
      onRefresh={query.refetch}>
      <NotificationPermissionBanner />
      {absenceNotice && query.data?.assignment && <Banner icon={CalendarOff} {...absenceNotice} />}
      <QueryView query={query} skeleton={skeleton}>
        {day => <DayCard day={day} isCurrent={isCurrent} absenceNotice={absenceNotice} />}
      </QueryView>
      {!query.isPending && <InspectionCard day={query.data} isAbsent={!!absenceNotice} />}
      {query.data && <Updates day={query.data} />}
      <Shortcuts />
    </Screen>
  );
}

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {Banner} from '@/components/ui/banner';
import {Skeleton} from '@/components/ui/skeleton';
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
  const {title, subtitle, query, isCurrent, away} = useHome();

  return (
    <Screen title={title} subtitle={subtitle} onRefresh={query.refetch}>
      {!!away && <Banner icon={CalendarOff} {...away} />}
      <QueryView query={query} skeleton={skeleton}>
        {day => <DayCard day={day} isCurrent={isCurrent} />}
      </QueryView>
      {!query.isPending && <InspectionCard day={query.data} />}
      {query.data && <Updates day={query.data} />}
      <Shortcuts />
    </Screen>
  );
}

import MessageCircle from 'lucide-react-native/icons/message-circle';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {PayrollSiteRow} from '@/entities/payroll';
import {useMe} from '@/shared/auth';
import {useNavigate} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {usePayDays} from '../model/usePayDays';
import {PayCalendar} from './PayCalendar';
import {PayDayTotals} from './PayDayTotals';
import {PeriodPicker} from './PeriodPicker';

export function PayDaysScreen() {
  const {open} = useNavigate();
  const {id: driverId, fleet} = useMe();
  const {payrollUrl} = fleet;
  const {payPeriod, query} = usePayDays();

  return (
    <Screen title="Pay days" subtitle="The days that payroll sees" onRefresh={query.refetch}>
      <PeriodPicker {...payPeriod} />
      <QueryView query={query}>
        {entry => (
          <>
            <PayDayTotals entries={[entry]} />
            <Card>
              <PayCalendar entry={entry} period={payPeriod.period} />
              <Text variant="small">Vanside counts days, not the hours you clock.</Text>
            </Card>
          </>
        )}
      </QueryView>
      <Card divided>
        {!!payrollUrl && <PayrollSiteRow url={payrollUrl} />}
        <ListRow
          chevron
          leading={<IconTile icon={MessageCircle} />}
          title="Does a day look wrong?"
          subtitle="Message HR"
          onPress={() => open('Thread', {driverId, kind: 'HR'})}
        />
      </Card>
    </Screen>
  );
}

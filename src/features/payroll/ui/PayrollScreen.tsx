import {daysOffInWords} from '@vanside/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import {Avatar} from '@/components/ui/avatar';
import {ListRow} from '@/components/ui/list-row';
import {Text} from '@/components/ui/text';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ItemList} from '@/shared/ui/ItemList';
import {Screen} from '@/shared/ui/Screen';
import {formatDayCounts, type PayrollRow} from '../model/rows';
import {usePayroll} from '../model/usePayroll';
import {DriverDaysSheet} from './DriverDaysSheet';
import {ExportButtons} from './ExportButtons';
import {PayDayTotals} from './PayDayTotals';
import {PeriodPicker} from './PeriodPicker';

const getSectionTitle = ({warnings}: PayrollRow) => (warnings.length > 0 ? 'Check first' : 'Ready');

export function PayrollScreen() {
  const {payPeriod, query, entries, rows, selectedRow, selectDriver, openPerson} = usePayroll();
  const {period} = payPeriod;

  return (
    <Screen
      title="Payroll"
      subtitle={daysOffInWords(period.from, period.to)}
      scroll={false}
      footer={<ExportButtons period={period} entries={entries ?? []} />}>
      <ItemList
        query={query}
        items={rows}
        keyOf={({entry}) => entry.driverId}
        sectionOf={getSectionTitle}
        header={
          <>
            <PeriodPicker {...payPeriod} />
            {entries && <PayDayTotals entries={entries} />}
          </>
        }
        empty={
          <EmptyState
            icon={Wallet}
            title="No drivers yet"
            message="Add them on Roster, and their days show here."
          />
        }
        renderItem={({entry, warnings}) => (
          <ListRow
            chevron
            leading={<Avatar name={entry.name} />}
            title={entry.name}
            subtitle={formatDayCounts(entry)}
            onPress={() => selectDriver(entry.driverId)}>
            {warnings.map(warning => (
              <Text key={warning} variant="label" tone="caution">
                {warning}
              </Text>
            ))}
          </ListRow>
        )}
      />
      {selectedRow && (
        <DriverDaysSheet
          {...selectedRow}
          period={period}
          onOpenPerson={openPerson}
          onClose={() => selectDriver(undefined)}
        />
      )}
    </Screen>
  );
}

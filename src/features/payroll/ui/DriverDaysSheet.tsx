import {countOf, type PayPeriod} from '@vanside/contract';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Fact} from '@/components/ui/fact';
import {Sheet} from '@/components/ui/sheet';
import {formatDayCounts, type PayrollRow} from '../model/rows';
import {PayCalendar} from './PayCalendar';

interface DriverDaysSheetProps extends PayrollRow {
  period: PayPeriod;
  onOpenPerson: (id: string) => void;
  onClose: () => void;
}

export function DriverDaysSheet({
  entry,
  warnings,
  period,
  onOpenPerson,
  onClose,
}: DriverDaysSheetProps) {
  const footer = !entry.accountDeleted && (
    <Button
      variant="outline"
      label="Open driver's page"
      onPress={() => onOpenPerson(entry.driverId)}
    />
  );

  return (
    <Sheet
      open
      title={entry.name}
      description={formatDayCounts(entry)}
      onClose={onClose}
      footer={footer}>
      {warnings.map(warning => (
        <Banner key={warning} tone="caution" message={warning} />
      ))}
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        {!!entry.payrollId && <Fact label="Payroll ID" value={entry.payrollId} />}
        <Fact label="Leave" value={countOf(entry.leaveHours, 'hour')} />
      </View>
      <PayCalendar entry={entry} period={period} />
    </Sheet>
  );
}

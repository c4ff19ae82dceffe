import type {PayPeriod, PayrollEntry} from '@vanside/contract';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {usePayrollExport} from '../model/usePayrollExport';

export function ExportButtons({period, entries}: {period: PayPeriod; entries: PayrollEntry[]}) {
  const {csvMutation, adpMutation} = usePayrollExport(period, entries);
  const isEmpty = entries.length === 0;

  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        variant="outline"
        label="Share for ADP"
        disabled={isEmpty}
        busy={adpMutation.isPending}
        onPress={() => adpMutation.mutate()}
      />
      <Button
        className="flex-1"
        label="Share CSV"
        disabled={isEmpty}
        busy={csvMutation.isPending}
        onPress={() => csvMutation.mutate()}
      />
    </View>
  );
}

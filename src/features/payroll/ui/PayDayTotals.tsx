import type {PayrollEntry} from '@vanside/contract';
import {StatRow} from '@/components/ui/stat-row';
import {PAY_DAY_TYPES} from '../model/dayTypes';

export function PayDayTotals({entries}: {entries: PayrollEntry[]}) {
  const stats = PAY_DAY_TYPES.map(({datesField, totalLabel, tone}) => ({
    label: totalLabel,
    tone,
    value: entries.reduce((total, entry) => total + entry[datesField].length, 0),
  }));
  return <StatRow stats={stats} />;
}

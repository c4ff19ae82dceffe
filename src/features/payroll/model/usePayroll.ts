import {routes} from '@vanside/contract';
import {useMemo, useState} from 'react';
import {useRead} from '@/shared/api';
import {useNavigate} from '@/shared/navigation';
import {buildPayrollRows} from './rows';
import {usePayPeriod} from './usePayPeriod';

const PRESET_LABELS = ['Last week', 'Last 2 weeks', 'This week', 'Last month'] as const;

export function usePayroll() {
  const {open} = useNavigate();
  const payPeriod = usePayPeriod(PRESET_LABELS);
  const query = useRead(routes.getPayroll, {query: payPeriod.period});
  const entries = query.data?.items;
  const rows = useMemo(() => entries && buildPayrollRows(entries), [entries]);
  const [selectedDriverId, selectDriver] = useState<string>();

  function openPerson(id: string) {
    selectDriver(undefined);
    open('Person', {id});
  }

  return {
    payPeriod,
    query,
    entries,
    rows,
    selectedRow: rows?.find(({entry}) => entry.driverId === selectedDriverId),
    selectDriver,
    openPerson,
  };
}

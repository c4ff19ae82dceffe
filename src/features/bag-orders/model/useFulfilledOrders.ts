import {addDays, routes} from '@vanside/contract';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {Choice} from '@/components/ui/chip';
import {usePages, useRead} from '@/shared/api';
import {useToday} from '@/shared/lib';

/** A number of days that ends today, or a range that the user picks. */
type Period = number | 'custom';

const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS: Choice<Period>[] = [
  {value: 1, label: 'Today'},
  {value: 7, label: '7 days'},
  {value: 30, label: '30 days'},
  {value: 'custom', label: 'Other'},
];

export function useFulfilledOrders() {
  const today = useToday();
  const getRecentRange = (dayCount: number) => ({from: addDays(today, 1 - dayCount), to: today});
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT);
  const {control} = useForm({defaultValues: getRecentRange(DEFAULT_DAY_COUNT)});
  const [from, to] = useWatch({control, name: ['from', 'to']});

  const input = {query: period === 'custom' ? {from, to} : getRecentRange(period)};
  const orders = usePages(routes.listFulfilledBagOrders, input, {keepPrevious: true});
  const totals = useRead(routes.getFulfilledBagTotals, input, {keepPrevious: true});

  return {
    orders,
    totals: totals.data,
    refresh: () => Promise.all([orders.refetch(), totals.refetch()]),
    period: {options: PERIOD_OPTIONS, value: period, onChange: setPeriod},
    customRange: {control, today, range: {start: from, end: to}},
  };
}

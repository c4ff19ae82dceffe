import {addDays, routes} from '@vanside/contract';
import {useForm, useWatch} from 'react-hook-form';
import {usePages, useRead} from '@/shared/api';
import {useToday} from '@/shared/lib';

const PRESET_DAYS = {Today: 1, '7 days': 7, '30 days': 30, '90 days': 90};

export function useFulfilledOrders() {
  const today = useToday();
  const firstOfLast = (days: number) => addDays(today, 1 - days);
  const {control, reset} = useForm({defaultValues: {from: firstOfLast(30), to: today}});
  const [from, to] = useWatch({control, name: ['from', 'to']});

  const input = {query: {from, to}};
  const orders = usePages(routes.listFulfilledBagOrders, input, {keepPrevious: true});
  const totals = useRead(routes.getFulfilledBagTotals, input, {keepPrevious: true});

  return {
    orders,
    totals: totals.data,
    refresh: () => Promise.all([orders.refetch(), totals.refetch()]),
    period: {control, today, range: {start: from, end: to}},
    presets: {
      options: Object.entries(PRESET_DAYS).map(([label, days]) => ({
        label,
        value: firstOfLast(days),
      })),
      value: to === today ? from : null,
      onChange: (first: string) => reset({from: first, to: today}),
    },
  };
}

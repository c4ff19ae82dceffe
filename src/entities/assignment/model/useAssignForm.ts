import {yupResolver} from '@hookform/resolvers/yup';
import {assignmentBody, dateField, routes, type AssignmentBody} from '@vanside/contract';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {useFormSubmit, usePages, useRead} from '@/shared/api';
import type {DriverDay} from './driverDay';
import {useWarningCheck} from './useWarningCheck';

const resolver = yupResolver(assignmentBody.shape({date: dateField('The day').required()}));

const buildDefaultValues = ({date, route}: DriverDay) => ({
  date,
  routeCode: route?.routeCode ?? '',
  station: route?.station ?? '',
  // An empty string would fail the format rule before the required rule.
  shiftStart: route?.shiftStart,
  wave: route?.wave ?? '',
  vanId: route?.vanId ?? '',
  staging: route?.staging ?? '',
});

/** What is worth knowing about the driver's day before anything is typed. */
function useCautions({driver, route}: DriverDay, date: string): string[] {
  const {id} = driver;
  const {data} = useRead(routes.getAssignmentWarnings, {params: {id, date}}, {persist: false});
  const upcoming = usePages(routes.listUpcomingAssignments, {params: {id}});
  const replaced = !route && upcoming.items.find(assignment => assignment.date === date);
  return [
    ...(data?.warnings.map(({message}) => message) ?? []),
    ...(replaced ? [`This replaces ${replaced.routeCode}, their route that day.`] : []),
  ];
}

export function useAssignForm(day: DriverDay, onClose: () => void) {
  const {driver} = day;
  const showToast = useToast();
  const confirmWarnings = useWarningCheck();
  const form = useForm<AssignmentBody & {date: string}>({
    resolver,
    defaultValues: buildDefaultValues(day),
  });
  const params = {id: driver.id, date: useWatch({control: form.control, name: 'date'})};
  const {data: suggestions} = useRead(
    routes.getAssignmentSuggestions,
    {params},
    {persist: false, keepPrevious: true},
  );

  // Most fleets work from one station.
  const usualStation = suggestions?.stations[0];
  useEffect(() => {
    if (usualStation && !form.getValues('station')) form.setValue('station', usualStation);
  }, [form, usualStation]);

  const submission = useFormSubmit(form, {
    action: 'Saving a route',
    shouldSend: values => confirmWarnings(params, values),
    sendValues: (api, {date, ...body}) =>
      api.call(routes.assignRoute, {params: {id: driver.id, date}, body}),
    onSuccess: ({routeCode}) =>
      showToast(day.route ? 'Route saved' : `${routeCode} assigned to ${driver.name}`),
    onClose,
  });

  return {...submission, suggestions, cautions: useCautions(day, params.date)};
}

import {yupResolver} from '@hookform/resolvers/yup';
import {dateField, newSafetyEventBody, routes, timeField} from '@vanside/contract';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useToast} from '@/components/ui/toast';
import {hasStatus, showErrorOnForm, useFormSubmit} from '@/shared/api';
import {newId, useFleetClock} from '@/shared/lib';

const formSchema = newSafetyEventBody.omit(['clientId', 'occurredAt']).shape({
  date: dateField('The day').required('Choose the day.'),
  time: timeField('The time').required('Choose the time.'),
});

export function useNewEventForm(driverId: string | undefined, onClose: () => void) {
  const clock = useFleetClock();
  const showToast = useToast();
  // One id for every submit of this form, so that a retry after a lost response is idempotent.
  const [clientId] = useState(newId);
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: {
      driverId,
      type: '',
      severity: 'Medium',
      description: '',
      affectsScore: true,
      ...clock.wallTime(clock.now()),
    },
  });
  const submission = useFormSubmit(form, {
    action: 'Logging an event',
    sendValues(api, {date, time, ...fields}) {
      const occurredAt = new Date(clock.instantOf({date, time})).toISOString();
      return api.call(routes.createSafetyEvent, {body: {...fields, clientId, occurredAt}});
    },
    onError(error) {
      const timeError = hasStatus(error, 400) && error.fields.occurredAt;
      if (timeError) form.setError('time', {message: timeError}, {shouldFocus: true});
      else showErrorOnForm(form, error);
    },
    onSuccess: ({driverName}) => showToast(`Event logged for ${driverName}`),
    onClose,
  });

  return {...submission, today: clock.today};
}

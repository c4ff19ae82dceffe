import {yupResolver} from '@hookform/resolvers/yup';
import {newRequestOn, routes, type NewRequest, type RequestType} from '@vanside/contract';
import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useToast} from '@/components/ui/toast';
import {ApiError, showErrorOnForm, useWrite} from '@/shared/api';
import {useFormDraft} from '@/shared/auth/useFormDraft';
import {useDevice} from '@/shared/device';
import {useToday} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {REQUEST_TYPE_DISPLAY} from './requestTypes';

const getDefaultDates = (type: RequestType, today: string) => ({
  startDate: type === 'CallOut' ? today : null,
  endDate: null,
});

const isNetworkError = (error: unknown) => error instanceof ApiError && error.isUnreachable;

export function useNewRequest(fixedType?: RequestType) {
  const today = useToday();
  const {connectivity} = useDevice();
  const {back} = useNavigate();
  const showToast = useToast();
  const [mayHaveArrived, setMayHaveArrived] = useState(false);

  const initialType = fixedType ?? 'TimeOff';
  const form = useForm({
    resolver: yupResolver(newRequestOn(today)),
    defaultValues: {type: initialType, ...getDefaultDates(initialType, today), reason: ''},
  });
  const {control, trigger, clearErrors} = form;
  const {clientId, clearDraft} = useFormDraft(form, `request/${fixedType ?? 'any'}`);
  const type: RequestType = useWatch({control, name: 'type'});
  const startDate = useWatch({control, name: 'startDate'});
  const endDate = useWatch({control, name: 'endDate'});

  useEffect(() => {
    // An overlap error from the server refers to the previous dates.
    clearErrors('root');
    // The range rule spans both dates, but react-hook-form revalidates only the changed field.
    if (startDate && endDate) void trigger(['startDate', 'endDate']);
  }, [startDate, endDate, clearErrors, trigger]);

  const mutation = useWrite(routes.createRequest, {
    onSuccess(request) {
      clearDraft();
      showToast(REQUEST_TYPE_DISPLAY[request.type].successMessage);
    },
  });

  function sendRequest(request: NewRequest) {
    // The keyboard and an error banner in the footer do not both fit on a small phone.
    Keyboard.dismiss();
    const wasOnline = connectivity.isOnline();
    mutation.mutate(
      {body: {...request, clientId}},
      {
        onSuccess: back,
        onError(error) {
          if (!isNetworkError(error)) showErrorOnForm(form, error);
          else if (wasOnline) setMayHaveArrived(true);
        },
      },
    );
  }

  function selectType(nextType: RequestType) {
    if (nextType === type) return;
    form.reset({...form.getValues(), type: nextType, ...getDefaultDates(nextType, today)});
  }

  return {
    control,
    today,
    type,
    selectType,
    startDate,
    endDate,
    submitRequest: form.handleSubmit(sendRequest),
    isSubmitting: mutation.isPending,
    hasNetworkError: isNetworkError(mutation.error),
    /** An attempt was transmitted and got no response, so the server may have stored it. */
    mayHaveArrived,
    errorMessage: form.formState.errors.root?.message,
  };
}

export type NewRequestForm = ReturnType<typeof useNewRequest>;

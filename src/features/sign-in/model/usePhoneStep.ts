import {yupResolver} from '@hookform/resolvers/yup';
import {challengeBody} from '@vanside/contract';
import {useForm} from 'react-hook-form';
import {useStore} from 'zustand';
import {showErrorOnForm} from '@/shared/api';
import {useAuth} from '@/shared/auth';

const NOTICES = {
  expired: 'Your sign-in has ended. Anything unsent is kept until you sign in again.',
  deleted: 'Your account has been deleted.',
};

const resolver = yupResolver(challengeBody.pick(['phone']));

export function usePhoneStep(initialPhone: string, sendCode: (phone: string) => Promise<void>) {
  const state = useStore(useAuth().store);
  const form = useForm({resolver, defaultValues: {phone: initialPhone}});
  const {errors, isSubmitting} = form.formState;

  return {
    control: form.control,
    notice: state.status === 'signed-out' && state.because && NOTICES[state.because],
    failure: errors.root?.message,
    isSubmitting,
    submit: form.handleSubmit(({phone}) =>
      sendCode(phone).catch((error: unknown) => showErrorOnForm(form, error)),
    ),
  };
}

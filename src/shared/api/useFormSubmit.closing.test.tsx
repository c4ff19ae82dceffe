import {act} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {renderHookInSession} from '../../../test/render-hook-in-session';
import {answerMe, heldBack} from '../../../test/sessions';
import {createTestPhone} from '../../../test/test-phone';
import {advanceTime} from '../../../test/user-actions';
import {ApiError} from './ApiError';
import {useFormSubmit} from './useFormSubmit';

jest.useFakeTimers();

async function submitForm(sendValues: () => Promise<void>, shouldSend?: () => boolean) {
  const phone = createTestPhone();
  answerMe(phone);
  const onClose = jest.fn();
  const {result, stopApp} = await renderHookInSession(phone, () =>
    useFormSubmit(useForm(), {action: 'Saving', shouldSend, sendValues, onClose}),
  );
  await act(() => result.current.submitForm());
  await advanceTime(100);
  return {result, onClose, unmountForm: stopApp};
}

it('closes the form after a successful submit', async () => {
  const {onClose} = await submitForm(async () => {});
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('shows a failed submit on the open form', async () => {
  const {result, onClose} = await submitForm(() => Promise.reject(ApiError.unreachable()));
  expect(result.current.errorMessage).toMatch(/^Saving needs a connection/);
  expect(onClose).not.toHaveBeenCalled();
});

it('neither sends nor closes when shouldSend is false', async () => {
  const sendValues = jest.fn();
  const {onClose} = await submitForm(sendValues, () => false);
  expect(sendValues).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

it('does not call onClose for a response that arrives after the form unmounted', async () => {
  const response = heldBack();
  const {onClose, unmountForm} = await submitForm(() => response.promise);

  await unmountForm();
  response.release();
  await advanceTime(100);

  expect(onClose).not.toHaveBeenCalled();
});

import {act, fireEvent, renderHook, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {renderInKit} from '../../../../test/render-in-kit';
import {DateField, NumberField, TimeField} from '.';

jest.useFakeTimers();

function newForm() {
  const defaultValues = {amount: 7, day: '', time: ''};
  return renderHook(() => useForm({defaultValues})).result.current;
}

const tap = (role: string, name: string | RegExp) =>
  fireEvent.press(screen.getByRole(role, {name}));

test.each([
  ['48,312', false, 48312],
  ['2,1', true, 2.1],
  ['2.', true, 2],
  ['', false, null],
  ['12a', false, NaN],
])('a number field keeps "%s" as typed (decimal: %s) and holds %s', (typed, decimal, amount) => {
  const form = newForm();
  renderInKit(
    <NumberField control={form.control} name="amount" label="Amount" decimal={decimal} />,
  );

  fireEvent.changeText(screen.getByLabelText('Amount'), typed);
  expect(form.getValues('amount')).toBe(amount);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(typed);

  act(() => form.setValue('amount', 50));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50');
});

test("a date field counts from the fleet's today and refuses days before its minimum", () => {
  const form = newForm();
  renderInKit(
    <DateField control={form.control} name="day" label="Day" today="2031-03-10" min="2031-03-10" />,
  );

  tap('button', 'Day: Choose');
  expect(screen.getByLabelText('Sunday, March 9, 2031')).toBeDisabled();
  fireEvent.press(screen.getByLabelText('Tuesday, March 11, 2031'));

  expect(form.getValues('day')).toBe('2031-03-11');
  expect(screen.getByText('Tomorrow, Mar 11')).toBeOnTheScreen();
});

test.each([
  ['AM', '00:05'],
  ['PM', '12:05'],
])('a time field holds 12:05 %s as %s', (half, time) => {
  const form = newForm();
  renderInKit(<TimeField control={form.control} name="time" label="Shift" />);

  tap('button', 'Shift: Choose');
  for (const key of ['12', ':05', half]) fireEvent.press(screen.getByText(key));
  tap('button', 'Set time');

  expect(form.getValues('time')).toBe(time);
});

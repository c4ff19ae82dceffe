import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderInKit} from '../../../../../test/render-in-kit';
import {Stepper} from './Stepper';

jest.useFakeTimers();

function ControlledStepper({initialValue}: {initialValue: number}) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Totes" value={value} max={50} onChange={setValue} />;
}

const getValue = () => Number(screen.getByLabelText('Totes').props.value);

/** One `act` per interval, so that each step renders before the next. */
function advanceRepeatIntervals(intervalCount: number) {
  for (let index = 0; index < intervalCount; index++) act(() => jest.advanceTimersByTime(90));
}

it('repeats while held and stops on release', () => {
  renderInKit(<ControlledStepper initialValue={0} />);
  fireEvent(screen.getByLabelText('More: Totes'), 'longPress');
  advanceRepeatIntervals(5);
  fireEvent(screen.getByLabelText('More: Totes'), 'pressOut');
  advanceRepeatIntervals(5);

  expect(getValue()).toBe(5);
});

it('stops repeating at the maximum, even without a release event', () => {
  renderInKit(<ControlledStepper initialValue={48} />);
  fireEvent(screen.getByLabelText('More: Totes'), 'longPress');
  advanceRepeatIntervals(5);
  fireEvent.press(screen.getByLabelText('Fewer: Totes'));
  advanceRepeatIntervals(5);

  expect(getValue()).toBe(49);
});

it.each([
  {text: '12', expected: 12},
  {text: '51', expected: 50},
  {text: '', expected: 0},
])('parses the typed text "$text" as $expected', ({text, expected}) => {
  renderInKit(<ControlledStepper initialValue={3} />);
  fireEvent.changeText(screen.getByLabelText('Totes'), text);

  expect(getValue()).toBe(expected);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderInKit} from '../../../test/render-in-kit';
import {Button} from './button';
import {Sheet} from './sheet';
import {Text} from './text';
import {useToast} from './toast';

jest.useFakeTimers();

const button = (name: string) => screen.getByRole('button', {name});
const tap = (name: string) => act(async () => void fireEvent.press(button(name)));
const letASecondPass = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('a double tap on a button acts once, and a later tap acts again', async () => {
  const onPress = jest.fn();
  renderInKit(<Button label="Send" onPress={onPress} />);

  await tap('Send');
  await tap('Send');
  expect(onPress).toHaveBeenCalledTimes(1);

  await letASecondPass();
  await tap('Send');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a button stays busy until its action settles', async () => {
  let finish = () => {};
  renderInKit(
    <Button label="Send" onPress={() => new Promise<void>(resolve => (finish = resolve))} />,
  );

  await tap('Send');
  await letASecondPass();
  expect(button('Send')).toBeBusy();
  expect(button('Send')).toBeDisabled();

  await act(async () => finish());
  expect(button('Send')).toBeEnabled();
});

test('a sheet hides the screen from screen readers only while it is open', async () => {
  const page = (open: boolean) => (
    <>
      <Text>Roster</Text>
      <Sheet open={open} onClose={jest.fn()} title="Add a person" />
    </>
  );
  renderInKit(page(true));
  expect(screen.getByText('Add a person')).toBeOnTheScreen();
  expect(screen.queryByText('Roster')).toBeNull();

  screen.rerender(page(false));
  await letASecondPass();
  expect(screen.getByText('Roster')).toBeOnTheScreen();
  expect(screen.queryByText('Add a person', {includeHiddenElements: true})).toBeNull();
});

test('a sheet with unsaved typing closes only after Discard', async () => {
  const onClose = jest.fn();
  renderInKit(<Sheet open dirty onClose={onClose} title="Add a person" />);

  await tap('Close');
  await tap('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await tap('Close');
  await tap('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a toast's action runs and dismisses it", async () => {
  const undo = jest.fn();
  function Fulfil() {
    const toast = useToast();
    return (
      <Button
        label="Fulfil"
        onPress={() => toast('Fulfilled', {action: {label: 'Undo', onPress: undo}})}
      />
    );
  }
  renderInKit(<Fulfil />);

  await tap('Fulfil');
  await tap('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Fulfilled')).toBeNull();
});

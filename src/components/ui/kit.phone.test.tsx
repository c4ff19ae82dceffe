import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter, Dimensions, StyleSheet} from 'react-native';
import {renderInKit} from '../../../test/render-in-kit';
import {Button} from './button';
import {useConfirm} from './confirm';
import {FieldError} from './field';
import {Text} from './text';
import {useTheme} from './theme';
import {useToast} from './toast';

jest.useFakeTimers();

const pressButton = (name: string) =>
  act(async () => void fireEvent.press(screen.getByRole('button', {name})));

describe('a toast', () => {
  function ToastTriggers() {
    const showToast = useToast();
    const confirm = useConfirm();
    return (
      <>
        <Button label="Save" onPress={() => showToast('Saved')} />
        <Button label="Remove" onPress={() => confirm({title: 'Remove?', confirmLabel: 'Yes'})} />
      </>
    );
  }

  const getToastStyle = () =>
    StyleSheet.flatten(screen.getByTestId('toast', {includeHiddenElements: true}).props.style);

  beforeEach(async () => {
    renderInKit(<ToastTriggers />);
    await pressButton('Save');
  });

  test('moves to the top while a sheet is open', async () => {
    await pressButton('Remove');
    expect(getToastStyle()).toHaveProperty('top');

    await pressButton('Cancel');
    expect(getToastStyle()).toHaveProperty('bottom');
  });

  test('moves to the top while the keyboard is visible', () => {
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    expect(getToastStyle()).toHaveProperty('top');

    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    expect(getToastStyle()).toHaveProperty('bottom');
  });
});

test('a field error is announced to VoiceOver', () => {
  renderInKit(<FieldError message="Enter the odometer." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter the odometer.',
    {queue: true},
  );
});

test.each([
  {fontScale: 1.5, expected: '1.5'},
  {fontScale: 3.5, expected: '2'},
])('a system fontScale of $fontScale gives a textScale of $expected', ({fontScale, expected}) => {
  const TextScale = () => <Text>{useTheme().textScale}</Text>;
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

  renderInKit(<TextScale />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

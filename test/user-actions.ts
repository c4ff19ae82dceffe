import {act, fireEventAsync, screen} from '@testing-library/react-native';
import type {TestPhone} from './test-phone';

// These require `jest.useFakeTimers()`.

export const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses the control with this visible `text`, then advances past its double-tap lock. */
export async function pressText(text: string | RegExp) {
  await fireEventAsync.press(await screen.findByText(text));
  await advanceTime(500);
}

/** As `pressText`, for the control with this accessibility `label`. */
export async function pressLabel(label: string | RegExp) {
  await fireEventAsync.press(await screen.findByLabelText(label));
  await advanceTime(500);
}

export async function fillField(label: string, value: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), value);
}

export async function setOnline({server}: TestPhone, isOnline: boolean) {
  await act(async () => server.setOnline(isOnline));
  await advanceTime(500);
}

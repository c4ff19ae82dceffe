import {act, renderHook} from '@testing-library/react-native';
import {MINUTE_MS} from '@vanside/contract';
import type {ReactNode} from 'react';
import {ShownContext} from '@/shared/navigation';
import {useClipPlayer} from './useClipPlayer';
import type {SignedUrl} from './useClipSource';

jest.useFakeTimers();

const signUrl = (url: string) => ({
  url,
  expiresAt: new Date(Date.now() + 5 * MINUTE_MS).toISOString(),
});

/** A 12-second clip that is playing at second 5. */
function renderPlayingClip() {
  const seek = jest.fn();
  const fetchUrl = jest.fn(async (): Promise<SignedUrl> =>
    signUrl(`renewed-${fetchUrl.mock.calls.length}`),
  );
  let isShown = true;
  const wrapper = ({children}: {children: ReactNode}) => (
    <ShownContext value={isShown}>{children}</ShownContext>
  );
  const {result, rerender} = renderHook(
    () =>
      useClipPlayer(
        {current: {seek}},
        {initialUrl: signUrl('initial'), fetchUrl, getServerTimeMs: Date.now},
      ),
    {wrapper},
  );
  const getSurface = () => result.current.surfaceProps;

  act(() => getSurface().onLoad(12));
  act(() => result.current.togglePlayback());
  act(() => getSurface().onProgress(5));

  return {
    result,
    seek,
    fetchUrl,
    getSurface,
    emitLoad: () => act(() => getSurface().onLoad(12)),
    emitError: () => act(async () => getSurface().onError()),
    setIsShown(value: boolean) {
      isShown = value;
      rerender({});
    },
  };
}

test('an error renews the URL and resumes from the same position', async () => {
  const {getSurface, seek, emitError, emitLoad} = renderPlayingClip();

  await emitError();
  act(() => getSurface().onProgress(0));
  emitLoad();

  expect(getSurface()).toMatchObject({uri: 'renewed-1', paused: false});
  expect(seek).toHaveBeenLastCalledWith(5);
});

test('an error right after a renewal is shown instead of retried', async () => {
  const {result, fetchUrl, emitError, emitLoad} = renderPlayingClip();
  await emitError();
  emitLoad();

  await emitError();

  expect(result.current.hasFailed).toBe(true);
  expect(fetchUrl).toHaveBeenCalledTimes(1);
});

test('a renewed URL is renewed again when it expires', async () => {
  const {getSurface, emitError, emitLoad} = renderPlayingClip();
  await emitError();
  emitLoad();

  jest.advanceTimersByTime(5 * MINUTE_MS);
  await emitError();

  expect(getSurface().uri).toBe('renewed-2');
});

test('a failed renewal can be retried', async () => {
  const {result, fetchUrl, emitError} = renderPlayingClip();
  fetchUrl.mockRejectedValueOnce(new Error('Network Error'));
  await emitError();
  expect(result.current.hasFailed).toBe(true);

  await act(() => result.current.reloadClip());

  expect(result.current).toMatchObject({hasFailed: false, surfaceProps: {uri: 'renewed-2'}});
});

test('a stall shows as loading', () => {
  const {result, getSurface} = renderPlayingClip();

  act(() => getSurface().onBuffering(true));

  expect(result.current.isLoading).toBe(true);
});

test.each([
  [4, 'initial'],
  [5, 'renewed-1'],
])('after a stall of %d minutes, the URL is %s', async (minutes, expectedUrl) => {
  const {getSurface} = renderPlayingClip();
  act(() => getSurface().onBuffering(true));

  await act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS));

  expect(getSurface().uri).toBe(expectedUrl);
});

test('playback stays paused after returning to the screen', () => {
  const {getSurface, setIsShown} = renderPlayingClip();

  setIsShown(false);
  setIsShown(true);

  expect(getSurface().paused).toBe(true);
});

test('an ended clip replays from the start', () => {
  const {result, getSurface, seek} = renderPlayingClip();
  act(() => getSurface().onEnd());

  act(() => result.current.togglePlayback());

  expect(seek).toHaveBeenLastCalledWith(0);
  expect(getSurface().paused).toBe(false);
});

test.each([
  [-3, 0],
  [40, 12],
])('a seek to %d is clamped to %d', (seconds, expectedSeconds) => {
  const {result, seek} = renderPlayingClip();

  act(() => result.current.seekToPosition(seconds));

  expect(seek).toHaveBeenLastCalledWith(expectedSeconds);
});

import '../../test/native-libraries';
import {fireEvent, render, renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import Video from 'react-native-video';
import * as Vision from 'react-native-vision-camera';
import type {CameraHandle, SignatureHandle} from '@/shared/device';
import {CameraSurface} from './CameraSurface';
import {SignatureSurface} from './SignatureSurface';
import {VideoSurface} from './VideoSurface';

describe('the camera', () => {
  const vision = jest.mocked(Vision);
  const view = () => screen.UNSAFE_getByType(Vision.Camera);

  async function open(camera?: Partial<Vision.CameraDevice>) {
    const output: Partial<Vision.CameraPhotoOutput> = {
      capturePhotoToFile: async () => ({filePath: '/tmp/1.jpg'}),
    };
    vision.usePhotoOutput.mockReturnValue(output as Vision.CameraPhotoOutput);
    vision.getDefaultCameraDevice.mockResolvedValue(camera as Vision.CameraDevice | undefined);
    const props = {ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn()};
    await renderAsync(<CameraSurface {...props} active torch />);
    return props;
  }

  test('takes a JPEG with an address that can be uploaded', async () => {
    const {ref} = await open({hasTorch: true});
    expect(await ref.current?.capture()).toMatchObject({uri: 'file:///tmp/1.jpg'});
    expect(vision.usePhotoOutput.mock.lastCall?.[0]).toMatchObject({containerFormat: 'jpeg'});
  });

  test.each([
    [true, 'on'],
    [false, undefined],
  ])('with hasTorch %s sets the torch to %s, and only once running', async (hasTorch, mode) => {
    const {onReady} = await open({hasTorch});
    expect(view().props.torchMode).toBeUndefined();
    fireEvent(view(), 'started');
    expect(view().props.torchMode).toBe(mode);
    expect(onReady).toHaveBeenCalledWith({hasTorch});
  });

  test('says so when the phone has none', async () => {
    expect((await open()).onError).toHaveBeenCalled();
  });
});

test('the signature pad reports strokes, gives its picture, and empties when it reloads', async () => {
  const ref = createRef<SignatureHandle>();
  const onChange = jest.fn();
  const page = () => screen.UNSAFE_getByProps({javaScriptEnabled: true});
  const post = (data?: string) => fireEvent(page(), 'message', {nativeEvent: {data}});
  const answers: Record<string, string> = {
    'getData();true;': JSON.stringify([{color: 'black', points: [{x: 4, y: 9, time: 1}]}]),
    'readSignature();true;': 'data:image/png;base64,aW5r',
  };
  render(<SignatureSurface ref={ref} onChange={onChange} />, {
    createNodeMock: () => ({injectJavaScript: (script: string) => post(answers[script])}),
  });

  post('END');
  expect(onChange).toHaveBeenLastCalledWith([[{x: 4, y: 9}]]);
  expect(await ref.current?.read()).toMatchObject({uri: 'data:image/png;base64,aW5r'});

  fireEvent(page(), 'loadEnd');
  expect(onChange).toHaveBeenLastCalledWith([]);
});

test('the player reports its length, progress and stalls', () => {
  const heard = jest.fn();
  const events = {onLoad: heard, onProgress: heard, onBuffering: heard, onEnd() {}, onError() {}};
  render(<VideoSurface ref={null} uri="https://vanside.test/clip" paused rate={1} {...events} />);

  const player = screen.UNSAFE_getByType(Video);
  fireEvent(player, 'load', {duration: 12});
  fireEvent(player, 'progress', {currentTime: 3});
  fireEvent(player, 'buffer', {isBuffering: true});
  expect(heard.mock.calls.flat()).toEqual([12, 3, true]);
});

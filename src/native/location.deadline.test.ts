import '../../test/native-libraries';
import Geolocation from '@react-native-community/geolocation';
import {locate} from './location';

jest.useFakeTimers();

test('gives the position and nothing else about the fix', async () => {
  const position = {latitude: 47.41, longitude: -122.25, accuracy: 30};
  const coords = {...position, altitude: 9, altitudeAccuracy: 3, heading: 90, speed: 0};
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementationOnce(succeed => succeed({coords, timestamp: 0}));
  expect(await locate(5000)).toEqual(position);
});

test('gives up when the phone never answers', async () => {
  const fix = locate(5000);
  jest.advanceTimersByTime(5000);
  await expect(fix).rejects.toThrow('did not answer in time');
});

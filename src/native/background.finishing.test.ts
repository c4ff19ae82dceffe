import '../../test/native-libraries';
import BackgroundFetch from 'react-native-background-fetch';
import {runInBackground} from './background';

const system = jest.mocked(BackgroundFetch);
beforeEach(() => jest.clearAllMocks());

test('hands every task back to the system, whether it works, fails or runs out of time', async () => {
  const sync = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('No signal'));
  runInBackground(sync);
  const [, onEvent, onTimeout] = system.configure.mock.lastCall ?? [];
  const [headless] = system.registerHeadlessTask.mock.lastCall ?? [];

  await onEvent?.('works');
  await headless?.({taskId: 'fails', timeout: false});
  onTimeout?.('late');
  await headless?.({taskId: 'late while closed', timeout: true});

  expect(system.finish.mock.calls.flat()).toEqual(['works', 'fails', 'late', 'late while closed']);
  expect(sync).toHaveBeenCalledTimes(2);
});

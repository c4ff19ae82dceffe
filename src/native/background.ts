import NetInfo from '@react-native-community/netinfo';
import BackgroundFetch from 'react-native-background-fetch';

/** Runs `sync` whenever the system grants background time: at best every 15 minutes. */
export function runInBackground(sync: () => Promise<void>) {
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);

  async function run(taskId: string) {
    try {
      // A phone that was suspended in a dead zone still believes itself offline.
      await NetInfo.refresh();
      await sync();
    } catch {
      // Whatever failed is still waiting at the next run, or when the app opens.
    } finally {
      finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    (timeout ? finish : run)(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
  ).catch(() => {
    // Background App Refresh is switched off, so the app catches up only when it is opened.
  });
}

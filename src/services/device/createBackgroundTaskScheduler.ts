import BackgroundFetch from 'react-native-background-fetch';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { BackgroundTaskScheduler } from '../backgroundTask.service';

/** Shorter than the 12 hours between price checks, because the system defers and skips runs. */
const MINIMUM_INTERVAL_MINUTES = 3 * 60;

export function createBackgroundTaskScheduler(): BackgroundTaskScheduler {
  return {
    registerTask(task) {
      async function runTask(taskId: string): Promise<void> {
        // A rejected headless task would hold the process until its timeout. The next run retries.
        await Promise.allSettled([task()]);
        BackgroundFetch.finish(taskId);
      }

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
      // iOS rejects when Background App Refresh is off. Prices are still checked on foreground.
      BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      ).catch(ignoreError);
    },
  };
}

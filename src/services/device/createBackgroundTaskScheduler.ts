import { AppRegistry, AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { SECOND_MS } from '../../domain/time/duration';
import { ignoreError } from '../../libs/utils/ignoreError';
import type { BackgroundTaskScheduler } from '../backgroundTask.service';
import type { Spec } from './specs/NativeWantwaitHeadlessTaskAndroid';

/** Shorter than the 12 hours between price checks, because the system defers and skips runs. */
const MINIMUM_INTERVAL_MINUTES = 3 * 60;
const HEADLESS_TASK_KEY = 'WantwaitBackgroundTask';
const HEADLESS_TASK_TIMEOUT_MS = 30 * SECOND_MS;

function configureBackgroundFetch(onFetch: (taskId: string) => void): void {
  // iOS rejects when Background App Refresh is off. Prices are still checked on foreground.
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    onFetch,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(ignoreError);
}

function runOnFirstForeground(callback: () => void): void {
  if (AppState.currentState === 'active') {
    callback();
    return;
  }
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      subscription.remove();
      callback();
    }
  });
}

/** `androidModule` is null on iOS. */
export function createBackgroundTaskScheduler(androidModule: Spec | null): BackgroundTaskScheduler {
  return {
    registerTask(task) {
      async function runTask({ taskId }: { taskId: string }): Promise<void> {
        // A rejected headless task would hold the process until its timeout. The next run retries.
        await Promise.allSettled([task()]);
        BackgroundFetch.finish(taskId);
      }

      if (androidModule === null) {
        configureBackgroundFetch(taskId => runTask({ taskId }));
        return;
      }

      BackgroundFetch.registerHeadlessTask(async event =>
        event.timeout ? BackgroundFetch.finish(event.taskId) : runTask(event),
      );
      // In the background, Android runs timers only during a headless task, and `fetch` resolves
      // through a timer. The library starts no headless task while a stopped activity exists.
      AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runTask);
      // Configuring reschedules the job, which ends the run that started a headless process.
      runOnFirstForeground(() =>
        configureBackgroundFetch(taskId =>
          androidModule.startTask(HEADLESS_TASK_KEY, taskId, HEADLESS_TASK_TIMEOUT_MS),
        ),
      );
    },
  };
}

import { AppRegistry, AppState, type AppStateStatus } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundTaskScheduler } from './createBackgroundTaskScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'task-1';

const registrationSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const androidModule = {
  startTask: jest.fn((taskKey: string, taskId: string) => {
    const [, getTask] = registrationSpy.mock.calls.find(([key]) => key === taskKey)!;
    return getTask()({ taskId });
  }),
};
const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.clearAllMocks();
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function emitAppEvent({ timeout }: { timeout: boolean }) {
  const [, onEvent, onTimeout] = jest.mocked(BackgroundFetch.configure).mock.lastCall!;
  return timeout ? onTimeout!(TASK_ID) : onEvent(TASK_ID);
}

function emitHeadlessEvent({ timeout }: { timeout: boolean }) {
  const [onEvent] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;
  return onEvent({ taskId: TASK_ID, timeout });
}

test('keeps the task registered after termination and reboot', () => {
  createBackgroundTaskScheduler(androidModule).registerTask(jest.fn());

  expect(jest.mocked(BackgroundFetch.configure).mock.lastCall?.[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('runs the task only as a headless task on Android', () => {
  const task = jest.fn();
  const startTask = jest.fn();
  createBackgroundTaskScheduler({ startTask }).registerTask(task);

  emitAppEvent({ timeout: false });

  expect(startTask).toHaveBeenCalledWith(expect.any(String), TASK_ID, 30_000);
  expect(task).not.toHaveBeenCalled();
});

describe('after a launch in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  test('receives the pending event on iOS', () => {
    const task = jest.fn();
    createBackgroundTaskScheduler(null).registerTask(task);

    emitAppEvent({ timeout: false });

    expect(task).toHaveBeenCalledTimes(1);
  });

  test('does not reschedule the running job on Android', () => {
    createBackgroundTaskScheduler(androidModule).registerTask(jest.fn());

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('schedules the job at the first foreground only on Android', () => {
    createBackgroundTaskScheduler(androidModule).registerTask(jest.fn());

    for (const status of ['active', 'background', 'active'] as const) {
      appStateListeners.forEach(listener => listener(status));
    }

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['on iOS', null, emitAppEvent],
  ['on Android with an activity', androidModule, emitAppEvent],
  ['on Android without an activity', androidModule, emitHeadlessEvent],
])('%s', (_, nativeModule, emitEvent) => {
  const { registerTask } = createBackgroundTaskScheduler(nativeModule);

  test('finishes only after the task has resolved', async () => {
    let resolveTask = () => {};
    registerTask(() => new Promise(resolve => (resolveTask = resolve)));

    const completion = emitEvent({ timeout: false });
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    resolveTask();
    await completion;

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes when the task rejects', async () => {
    registerTask(() => Promise.reject(new Error('Write failed')));

    await emitEvent({ timeout: false });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes on timeout without waiting for the task', () => {
    registerTask(() => new Promise(() => {}));
    emitEvent({ timeout: false });

    emitEvent({ timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });
});

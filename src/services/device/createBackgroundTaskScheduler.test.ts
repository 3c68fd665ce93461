import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundTaskScheduler } from './createBackgroundTaskScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'task-1';

beforeEach(() => jest.clearAllMocks());

function emitAppEvent({ timeout }: { timeout: boolean }) {
  const [, onEvent, onTimeout] = jest.mocked(BackgroundFetch.configure).mock.lastCall!;
  return timeout ? onTimeout!(TASK_ID) : onEvent(TASK_ID);
}

function emitHeadlessEvent({ timeout }: { timeout: boolean }) {
  const [onEvent] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;
  return onEvent({ taskId: TASK_ID, timeout });
}

test('keeps the task registered after termination and reboot', () => {
  createBackgroundTaskScheduler().registerTask(jest.fn());

  expect(jest.mocked(BackgroundFetch.configure).mock.lastCall?.[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

describe.each([
  ['a suspended app', emitAppEvent],
  ['a headless launch', emitHeadlessEvent],
])('in %s', (_, emitEvent) => {
  test('finishes only after the task has resolved', async () => {
    let resolveTask = () => {};
    createBackgroundTaskScheduler().registerTask(
      () => new Promise(resolve => (resolveTask = resolve)),
    );

    const completion = emitEvent({ timeout: false });
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    resolveTask();
    await completion;

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes when the task rejects', async () => {
    createBackgroundTaskScheduler().registerTask(() => Promise.reject(new Error('Write failed')));

    await emitEvent({ timeout: false });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  test('finishes on timeout without waiting for the task', async () => {
    createBackgroundTaskScheduler().registerTask(() => new Promise(() => {}));
    emitEvent({ timeout: false });

    emitEvent({ timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });
});

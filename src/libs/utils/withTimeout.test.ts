import { withTimeout } from './withTimeout';

beforeEach(() => {
  jest.useFakeTimers();
});

test('resolves to the value, and clears its timer', async () => {
  expect(await withTimeout(Promise.resolve('value'), 1000, 'timeout')).toBe('value');

  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects when the promise rejects in time', async () => {
  await expect(withTimeout(Promise.reject(new Error('failure')), 1000, null)).rejects.toThrow(
    'failure',
  );
});

test('resolves to the timeout value when the promise settles too late', async () => {
  const latePromise = new Promise((_resolve, reject) => setTimeout(reject, 1001));
  const result = withTimeout(latePromise, 1000, 'timeout');

  await jest.runAllTimersAsync();

  expect(await result).toBe('timeout');
});

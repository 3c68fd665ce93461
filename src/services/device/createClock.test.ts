import { createClock } from './createClock';

beforeEach(() => jest.useFakeTimers({ now: 5000 }));

test('reads the system time', () => {
  expect(createClock().getNowMs()).toBe(5000);
});

test('shares one interval between listeners', () => {
  const clock = createClock();

  clock.onTick(jest.fn());
  clock.onTick(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

test('ticks each second for a listener after another has unsubscribed', () => {
  const clock = createClock();
  const listener = jest.fn();
  clock.onTick(listener);
  clock.onTick(jest.fn())();

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('stops the interval when the last listener unsubscribes', () => {
  createClock().onTick(jest.fn())();

  expect(jest.getTimerCount()).toBe(0);
});

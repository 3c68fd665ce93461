import { SECOND_MS } from '../../src/domain/time/duration';
import type { LocalNotification, Notifier } from '../../src/services/notifier.service';
import type { Services } from '../../src/services/services';
import { subscribeToField, type FakeDevice } from '../fakes/fakeDevice';

/** Leaves time to put the app in the background after advancing the clock. */
const MIN_DELAY_MS = 10 * SECOND_MS;

/** Schedules real notifications by the test clock, and moves them when that clock is advanced. */
export function createTimeShiftedNotifier(
  device: FakeDevice,
  { clock, notifier }: Services,
): Notifier {
  const requestsById = new Map<string, [atMs: number, notification: LocalNotification]>();

  function scheduleNotification(atMs: number, notification: LocalNotification): Promise<void> {
    requestsById.set(notification.id, [atMs, notification]);
    const realAtMs = atMs - device.getState().clockOffsetMs;
    return notifier.schedule(Math.max(realAtMs, clock.getNowMs() + MIN_DELAY_MS), notification);
  }

  subscribeToField(device, 'clockOffsetMs', async () => {
    for (const id of await notifier.listScheduledIds()) {
      const request = requestsById.get(id);
      if (request !== undefined) {
        await scheduleNotification(...request);
      }
    }
  });

  return { ...notifier, schedule: scheduleNotification };
}

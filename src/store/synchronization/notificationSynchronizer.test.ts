import {
  buildHold,
  buildHoldInput,
  buildSkippedHold,
  NOW_MS,
} from '../../../test/support/builders';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';
import { describeInTimeZone } from '../../../test/support/timeZone';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/duration';

const END_MS = NOW_MS + 72 * HOUR_MS;
const NO_NOTIFICATIONS = { scheduled: [], delivered: [] };

const launchStore = (options = {}) =>
  createLoadedStore({ holds: [buildHold({ id: 'lamp' })], settings: { isPlus: true }, ...options });

const buildStaggeredHolds = count =>
  Array.from({ length: count }, (_, index) => buildHold({ endsAt: END_MS + index * MINUTE_MS }));

/** Starts no synchronization, so it shows what the state subscription alone has done. */
async function readNotifications({ device }) {
  await flushPromises();
  const { scheduledNotifications, deliveredNotifications } = device.getState();
  return { scheduled: scheduledNotifications, delivered: deliveredNotifications };
}

async function listScheduledHoldIds(app) {
  return (await readNotifications(app)).scheduled.map(({ holdId }) => holdId).sort();
}

async function changeClock(app, hours, { isAlarmLate = false } = {}) {
  const { scheduled, delivered } = await readNotifications(app);
  app.controls.advanceClock(hours * HOUR_MS);
  if (isAlarmLate) {
    app.device.setState({ scheduledNotifications: scheduled, deliveredNotifications: delivered });
  }
  await app.store.refreshStatuses();
  await flushPromises();
}

test('a new hold gets one reminder at its end', async () => {
  const app = await launchStore({ holds: [] });

  await app.actions.createHold('lamp', buildHoldInput());

  expect((await readNotifications(app)).scheduled).toMatchObject([
    {
      holdId: 'lamp',
      atMs: END_MS,
      kind: 'cooldownEnd',
      title: 'Still want it?',
      body: 'The wait is over for Desk lamp ($39.00).',
    },
  ]);
});

test.each([
  [{ cooldownHours: 24 }, { atMs: NOW_MS + 24 * HOUR_MS }],
  [{ price: 5900 }, { atMs: END_MS, body: 'The wait is over for Desk lamp ($59.00).' }],
  [
    { title: '<b> & {{price}} $t(plus)' },
    { body: 'The wait is over for <b> & {{price}} $t(plus) ($39.00).' },
  ],
])('the edit %j replaces the reminder', async (changes, expectedReminder) => {
  const app = await launchStore();

  await app.actions.editHold('lamp', buildHoldInput(changes));

  expect((await readNotifications(app)).scheduled).toMatchObject([expectedReminder]);
});

test('deleting a waiting hold cancels its reminder', async () => {
  const app = await launchStore();

  await app.actions.deleteHold('lamp');

  expect(await readNotifications(app)).toEqual(NO_NOTIFICATIONS);
});

test('a change to one hold does not reschedule the others', async () => {
  const app = await launchStore();
  const schedule = jest.spyOn(app.services.notifier, 'schedule');

  await app.actions.createHold('shoes', buildHoldInput());
  await flushPromises();

  expect(schedule.mock.calls).toMatchObject([[END_MS, { holdId: 'shoes' }]]);
});

describe.each([
  ['delivered', false],
  ['scheduled', true],
])('the %s reminder of a ready hold', (listName, isAlarmLate) => {
  async function launchWithReadyHold() {
    const app = await launchStore();
    await changeClock(app, 72, { isAlarmLate });
    return app;
  }

  test('is kept, and not repeated, through an edit and a relaunch', async () => {
    const app = await launchWithReadyHold();

    await app.actions.editHold('lamp', buildHoldInput({ note: 'For the hall' }));

    expect(await readNotifications(await app.restart())).toMatchObject({
      ...NO_NOTIFICATIONS,
      [listName]: [{ holdId: 'lamp' }],
    });
  });

  test.each([
    ['decideHold', ['skipped']],
    ['decideHold', ['bought']],
    ['deleteHold', []],
  ])('is removed by %s %j', async (name, parameters) => {
    const app = await launchWithReadyHold();

    await app.actions[name]('lamp', ...parameters);

    expect(await readNotifications(app)).toEqual(NO_NOTIFICATIONS);
  });

  test('is replaced by an extension', async () => {
    const app = await launchWithReadyHold();

    await app.actions.extendHold('lamp');

    expect(await readNotifications(app)).toMatchObject({
      scheduled: [{ atMs: END_MS + 72 * HOUR_MS }],
      delivered: [],
    });
  });

  test('is pending once when the clock is set back', async () => {
    const app = await launchWithReadyHold();

    await changeClock(app, -72);

    expect(await readNotifications(app)).toMatchObject({
      scheduled: [{ atMs: END_MS }],
      delivered: [],
    });
  });
});

test('a reminder that is delivered before any tick has made its hold ready is kept', async () => {
  const app = await launchStore();
  app.controls.advanceClock(72 * HOUR_MS);

  await app.store.synchronizeChanges();

  expect((await readNotifications(app)).delivered).toMatchObject([{ holdId: 'lamp' }]);
});

test('an undo sends no second reminder', async () => {
  const app = await launchStore({ holds: [buildSkippedHold({ id: 'lamp' })] });

  await app.actions.undoDecision('lamp');

  expect(await readNotifications(app)).toEqual(NO_NOTIFICATIONS);
});

test('a relaunch adds no second reminder', async () => {
  const app = await (await launchStore()).restart();

  expect(await listScheduledHoldIds(app)).toEqual(['lamp']);
});

test.each([
  ['a relaunch', app => app.restart()],
  ['the next change', app => app.actions.updatePreferences({ appearance: 'dark' })],
])('a lost schedule is restored by %s', async (_name, runTrigger) => {
  const app = await launchStore();
  app.device.setState({ scheduledNotifications: [] });

  await runTrigger(app);

  expect(await listScheduledHoldIds(app)).toEqual(['lamp']);
});

test.each(['schedule', 'cancel', 'listScheduledIds'])(
  'the next run retries after a failed %s',
  async method => {
    const app = await launchStore();
    jest
      .spyOn(app.services.notifier, method)
      .mockRejectedValueOnce(new Error('Native call failed'));

    await app.actions.editHold('lamp', buildHoldInput({ cooldownHours: 24 }));
    await app.store.synchronizeChanges();

    expect((await readNotifications(app)).scheduled).toMatchObject([
      { atMs: NOW_MS + 24 * HOUR_MS },
    ]);
  },
);

test('granting the permission schedules the reminders again', async () => {
  const app = await launchStore({ device: { notificationPermission: 'undetermined' } });
  const schedule = jest.spyOn(app.services.notifier, 'schedule');

  await app.actions.requestNotificationPermission();
  await flushPromises();

  expect(schedule.mock.calls).toMatchObject([[END_MS, { holdId: 'lamp' }]]);
});

describe('with more than 50 waiting holds', () => {
  const holds = buildStaggeredHolds(52);
  const holdIds = holds.map(({ id }) => id);
  const options = { holds: [...holds].reverse() };

  test('the earliest 50 are scheduled', async () => {
    expect(await listScheduledHoldIds(await launchStore(options))).toEqual(holdIds.slice(0, 50));
  });

  test('the next one is scheduled when one is delivered', async () => {
    const app = await launchStore(options);

    await changeClock(app, 72);

    expect(await listScheduledHoldIds(app)).toEqual(holdIds.slice(1, 51));
  });

  test('a late reminder counts toward the limit', async () => {
    const app = await launchStore(options);

    await changeClock(app, 72, { isAlarmLate: true });

    expect(await listScheduledHoldIds(app)).toEqual(holdIds.slice(0, 50));
  });

  test('a hold that ends earlier displaces the latest', async () => {
    const app = await launchStore(options);

    await app.actions.createHold('early', buildHoldInput({ cooldownHours: 1 }));

    expect(await listScheduledHoldIds(app)).toEqual([...holdIds.slice(0, 49), 'early']);
  });
});

describeInTimeZone('Asia/Hong_Kong', () => {
  test.each([
    ['21:59', false],
    ['22:00', true],
    ['07:59', true],
    ['08:00', false],
  ])('a reminder at %s local time is on time, with isSilent %s', async (time, isSilent) => {
    const endsAt = Date.parse(`2027-01-12T${time}+08:00`);

    const app = await launchStore({ holds: [buildHold({ endsAt })] });

    expect((await readNotifications(app)).scheduled).toMatchObject([{ atMs: endsAt, isSilent }]);
  });
});

test('turning quiet hours off restores the sound of a scheduled reminder', async () => {
  const app = await launchStore({
    holds: [buildHold({ endsAt: new Date(2027, 0, 11, 23).getTime() })],
  });

  await app.actions.updatePreferences({ quietHoursEnabled: false });

  expect((await readNotifications(app)).scheduled).toMatchObject([{ isSilent: false }]);
});

test('notifyOnEnd cancels the reminders when off, and restores them when on', async () => {
  const app = await launchStore();

  await app.actions.updatePreferences({ notifyOnEnd: false });
  expect(await listScheduledHoldIds(app)).toEqual([]);

  await app.actions.updatePreferences({ notifyOnEnd: true, notifyPriceDrop: false });
  expect(await listScheduledHoldIds(app)).toEqual(['lamp']);
});

import { buildBoughtHold, buildHold, buildSkippedHold } from '../../../test/support/builders';
import { describeInTimeZone } from '../../../test/support/timeZone';
import { buildCaptureHistogram } from './captureHistogram';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function getYearRange() {
  return { startMs: Date.parse('2026-01-01T00:00'), endMs: Date.parse('2027-01-01T00:00') };
}

function buildHistogram(times, firstWeekday = 0) {
  const holds = times.map(time => buildHold({ createdAt: Date.parse(time) }));
  return buildCaptureHistogram(holds, getYearRange(), firstWeekday);
}

function getCellName(time) {
  const row = buildHistogram([time]).rows.find(({ holdCounts }) => holdCounts.includes(1));
  return `${WEEKDAYS[row.holdCounts.indexOf(1)]} ${row.timeOfDay}`;
}

const CELLS_BY_TIME_ZONE = {
  'Asia/Kathmandu': [
    ['2026-01-01T00:00+05:45', 'Wednesday night'],
    ['2026-06-05T04:59+05:45', 'Thursday night'],
    ['2026-06-05T05:00+05:45', 'Friday morning'],
    ['2026-06-05T11:59+05:45', 'Friday morning'],
    ['2026-06-05T12:00+05:45', 'Friday afternoon'],
    ['2026-06-05T16:59+05:45', 'Friday afternoon'],
    ['2026-06-05T17:00+05:45', 'Friday evening'],
    ['2026-06-05T21:59+05:45', 'Friday evening'],
    ['2026-06-05T22:00+05:45', 'Friday night'],
    ['2026-06-06T01:00+05:45', 'Friday night'],
    ['2026-12-31T23:59+05:45', 'Thursday night'],
  ],
  'America/New_York': [
    ['2026-03-08T04:59-04:00', 'Saturday night'],
    ['2026-03-08T05:00-04:00', 'Sunday morning'],
    ['2026-03-08T12:00-04:00', 'Sunday afternoon'],
    ['2026-07-01T17:00-04:00', 'Wednesday evening'],
    ['2026-11-01T01:30-04:00', 'Saturday night'],
    ['2026-11-01T01:30-05:00', 'Saturday night'],
    ['2026-11-01T04:59-05:00', 'Saturday night'],
    ['2026-11-01T21:59-05:00', 'Sunday evening'],
  ],
  'Australia/Lord_Howe': [
    ['2026-04-05T04:59+10:30', 'Saturday night'],
    ['2026-07-01T16:59+10:30', 'Wednesday afternoon'],
    ['2026-10-04T05:00+11:00', 'Sunday morning'],
  ],
};

for (const [timeZone, cells] of Object.entries(CELLS_BY_TIME_ZONE)) {
  describeInTimeZone(timeZone, () => {
    test.each(cells)('counts a hold created at %s under %s', (time, expectedCellName) => {
      expect(getCellName(time)).toBe(expectedCellName);
    });
  });
}

test('orders the days from the first day of the week', () => {
  const { rows } = buildHistogram(['2026-06-07T09:00'], WEEKDAYS.indexOf('Monday'));

  expect(rows[0]).toEqual({ timeOfDay: 'morning', holdCounts: [0, 0, 0, 0, 0, 0, 1] });
});

test('counts holds of any status that were created in the range', () => {
  const range = getYearRange();
  const holds = [
    buildHold({ createdAt: range.startMs }),
    buildBoughtHold({ createdAt: range.endMs - 1 }),
    buildSkippedHold({ createdAt: range.startMs - 1, decidedAt: range.endMs - 1 }),
    buildHold({ createdAt: range.endMs }),
  ];

  expect(buildCaptureHistogram(holds, range, 0).holdCount).toBe(2);
});

describe('peak', () => {
  test('is the weekday and time of day with the most holds', () => {
    const { peak } = buildHistogram(['2026-06-05T20:00', '2026-06-12T18:00', '2026-06-08T09:00']);

    expect(peak).toEqual({ timeOfDay: 'evening', weekdayIndex: 5, holdCount: 2 });
  });

  test('is only a time of day when the weekdays tie', () => {
    const { peak } = buildHistogram(['2026-06-05T20:00', '2026-06-06T18:00', '2026-06-08T09:00']);

    expect(peak).toEqual({ timeOfDay: 'evening', weekdayIndex: null, holdCount: 2 });
  });

  test('is null when the times of day tie too', () => {
    const times = ['2026-06-05T20:00', '2026-06-08T09:00'];

    expect(buildHistogram([...times, ...times]).peak).toBeNull();
  });

  test('is null for a single hold', () => {
    expect(buildHistogram(['2026-06-05T20:00']).peak).toBeNull();
  });
});

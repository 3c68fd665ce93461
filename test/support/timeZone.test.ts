import { describeInTimeZone } from './timeZone';

function getUtcOffsetHours() {
  return ['2027-01-15T12:00Z', '2027-07-15T12:00Z'].map(
    time => -new Date(time).getTimezoneOffset() / 60,
  );
}

const INITIAL_OFFSET_HOURS = getUtcOffsetHours();

for (const [timeZone, expectedOffsetHours] of [
  ['America/New_York', [-5, -4]],
  ['Asia/Kathmandu', [5.75, 5.75]],
  ['Australia/Lord_Howe', [11, 10.5]],
] as const) {
  describeInTimeZone(timeZone, () => {
    test('Date has the January and July offsets of the zone', () => {
      expect(getUtcOffsetHours()).toEqual(expectedOffsetHours);
    });
  });
}

test('restores the initial zone after the block', () => {
  expect(getUtcOffsetHours()).toEqual(INITIAL_OFFSET_HOURS);
});

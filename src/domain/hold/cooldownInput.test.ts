import { convertToCooldownInput, parseCooldownInput } from './cooldownInput';

test.each([
  ['1', 'hours', 1],
  [' 720 ', 'hours', 720],
  ['30', 'days', 720],
  ['1,5', 'days', 36],
  ['７', 'days', 168],
  ['٤٨', 'hours', 48],
  ['', 'hours', null],
  ['0', 'hours', null],
  ['-1', 'hours', null],
  ['721', 'hours', null],
  ['31', 'days', null],
  ['1.5', 'hours', null],
  ['1e2', 'hours', null],
  ['0x10', 'hours', null],
] as const)('parses "%s" %s as %s', (text, unit, expectedHours) => {
  expect(parseCooldownInput({ text, unit })).toBe(expectedHours);
});

test('every allowed length parses back from its input', () => {
  const lengths = Array.from({ length: 720 }, (_, index) => index + 1);

  expect(lengths.map(hours => parseCooldownInput(convertToCooldownInput(hours)))).toEqual(lengths);
});

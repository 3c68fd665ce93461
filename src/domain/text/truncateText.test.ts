import { truncateText } from './truncateText';

test.each([
  ['Desk lamp', 9, 'Desk lamp'],
  ['Desk lamp', 8, 'Desk la…'],
  ['Desk lamp', 6, 'Desk…'],
  ['ab😀cd', 4, 'ab…'],
  ['ab👨‍👩‍👧cd', 9, 'ab…'],
  ['cafe\u0301s!', 5, 'caf…'],
])('truncates "%s" to %i code units as "%s"', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});

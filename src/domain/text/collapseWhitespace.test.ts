import { collapseWhitespace } from './collapseWhitespace';

test.each([
  ['  Desk\r\n\tlamp\u00a0', 'Desk lamp'],
  ['\u200b\u3000\ufeff', ''],
  ['👩‍💻 desk', '👩‍💻 desk'],
])('collapses %j to %j', (text, expectedText) => {
  expect(collapseWhitespace(text)).toBe(expectedText);
});

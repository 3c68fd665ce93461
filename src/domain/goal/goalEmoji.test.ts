import { findTrailingEmoji, isSingleEmoji } from './goalEmoji';

test.each(['🎸', '✈️', '✈', '👍🏽', '👨‍👩‍👧‍👦', '👩🏻‍❤️‍💋‍👨🏿', '🇵🇹', '7️⃣'])('accepts %s as one emoji', text => {
  expect(isSingleEmoji(text)).toBe(true);
});

test.each(['', 'a', '7', '#', ':)', '旅', '🎸🎸', '🎸a', '🇵🇹🇪🇸', '\ud83c'])('rejects %j', text => {
  expect(isSingleEmoji(text)).toBe(false);
});

test('rejects a grapheme that is too long to store', () => {
  expect(isSingleEmoji(`${'🎸\u200d'.repeat(11)}🎸`)).toBe(false);
});

test.each([
  ['✈️🎸', '🎸'],
  ['🇵🇹🇪🇸', '🇪🇸'],
  ['guitar 🎸 ', '🎸'],
  ['🎸a', null],
  ['', null],
])('finds the trailing emoji of %p', (text, expected) => {
  expect(findTrailingEmoji(text)).toBe(expected);
});

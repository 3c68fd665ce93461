import { estimateMaxWidth } from './estimateMaxWidth';

test('returns the width of the longest text', () => {
  expect(estimateMaxWidth(['Jan 3', 'Dec 27'], 12)).toBe(estimateMaxWidth(['Dec 27'], 12));
});

test('counts a full-width character as two', () => {
  expect(estimateMaxWidth(['12月27日'], 12)).toBe(estimateMaxWidth(['27. Dez.'], 12));
});

import { buildHold } from '../../../test/support/builders';
import { getAnalyticsCategory } from './analyticsCategory';

test('the category takes precedence over a tag', () => {
  expect(getAnalyticsCategory(buildHold({ category: 'home', note: '#gifts' }))).toBe('home');
});

test.each([
  ['For Sam #Gifts, #sale', '#gifts'],
  ['(#Bücher)', '#bücher'],
  ['欲しい。＃本', '#本'],
  ['#TECH', 'tech'],
  ['order #12 #3d', '#3d'],
  ['shop.example/page#top', 'other'],
  ['# gifts', 'other'],
  [null, 'other'],
])('a hold without a category and with the note %j counts under %s', (note, expectedCategory) => {
  expect(getAnalyticsCategory(buildHold({ note }))).toBe(expectedCategory);
});

import { buildGoal } from '../../../test/support/builders';
import { formatCategoryName, formatGoalName } from './formatNames';

test.each([
  [null, 'Trip'],
  ['🏝️', '🏝️ Trip'],
])('names a goal with the emoji %s "%s"', (emoji, expectedName) => {
  expect(formatGoalName(buildGoal({ emoji }))).toBe(expectedName);
});

test.each([
  ['tech', 'Tech'],
  ['#gifts', '#gifts'],
] as const)('names the category %s "%s"', (category, expectedName) => {
  expect(formatCategoryName(category)).toBe(expectedName);
});

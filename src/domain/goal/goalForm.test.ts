import fc from 'fast-check';
import { buildData, buildGoal } from '../../../test/support/builders';
import { appDataSchema } from '../../storage/schema';
import { createEditGoalForm, createEmptyGoalForm, validateGoalForm } from './goalForm';

function validateValues(overrides, locale = 'en-US') {
  const values = { name: 'Trip', targetText: '500', emojiText: '', currency: 'USD', ...overrides };
  return validateGoalForm(values, locale);
}

test('normalizes the typed values', () => {
  const values = { name: '  Lisbon \n trip ', targetText: '$1,299.50', emojiText: ' ✈️ ' };

  expect(validateValues(values).value).toEqual({
    name: 'Lisbon trip',
    targetMinor: 129_950,
    emoji: '✈️',
  });
});

test('stores a blank emoji as null', () => {
  expect(validateValues({ emojiText: ' ' }).value.emoji).toBeNull();
});

test('parses the target in the currency of the form', () => {
  expect(validateValues({ targetText: '50000', currency: 'JPY' }).value.targetMinor).toBe(50_000);
});

test('accepts a name of 60 characters', () => {
  expect(validateValues({ name: 'a'.repeat(60) }).ok).toBe(true);
});

test.each([
  [{ name: ' \u200b' }, { name: 'empty' }],
  [{ name: 'a'.repeat(61) }, { name: 'tooLong' }],
  [{ targetText: '0' }, { target: 'zero' }],
  [{ targetText: '10000000' }, { target: 'tooLarge' }],
  [{ emojiText: 'plane' }, { emoji: 'invalid' }],
])('rejects %j', (overrides, expectedErrors) => {
  expect(validateValues(overrides).error).toEqual(expectedErrors);
});

test('reports every missing field at once', () => {
  expect(validateGoalForm(createEmptyGoalForm('USD'), 'en-US').error).toEqual({
    name: 'empty',
    target: 'empty',
  });
});

test.each([
  ['USD', 'en-US'],
  ['EUR', 'de-DE'],
  ['BHD', 'de-DE'],
  ['JPY', 'ja-JP'],
])('leaves a %s goal unchanged when its form is saved as opened in %s', (currency, locale) => {
  const input = { name: 'Trip', emoji: '✈️', targetMinor: 1255 };
  const values = createEditGoalForm(buildGoal({ ...input, currency }), locale);

  expect(validateGoalForm(values, locale).value).toEqual(input);
});

test('accepts only input that the stored schema accepts', () => {
  const valuesArbitrary = fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 70, size: 'max' }),
    targetText: fc.nat({ max: 12_000_000 }).map(String),
    emojiText: fc.nat({ max: 14 }).map(count => Array(count).fill('🎸').join('\u200d')),
    currency: fc.constantFrom('USD', 'JPY', 'BHD'),
  });
  fc.assert(
    fc.property(valuesArbitrary, values => {
      const validation = validateGoalForm(values, 'en-US');
      fc.pre(validation.ok);
      const goal = buildGoal({ ...validation.value, currency: values.currency });
      expect(appDataSchema.try(buildData({ goals: [goal] })).ok).toBe(true);
    }),
    { seed: 1 },
  );
});

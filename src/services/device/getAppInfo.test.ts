import { getCountry, getCurrencies, getLocales, type Locale } from 'react-native-localize';
import { getAppInfo } from './getAppInfo';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

test.each([
  [[{ languageCode: 'en', languageTag: 'en-US' }], 'DE', 'en-DE'],
  [[{ languageCode: 'zh', scriptCode: 'Hant' }], 'HK', 'zh-Hant-HK'],
  [[{ languageCode: 'es' }], 'UN', 'es-419'],
  [[{ languageCode: 'en' }], '150', 'en-150'],
  [[{ languageCode: 'de' }], 'EEA', 'de'],
  [[], 'US', 'en-US'],
])('combines the languages %j and the region %s into %s', (locales, countryCode, locale) => {
  jest.mocked(getLocales).mockReturnValue(locales as Locale[]);
  jest.mocked(getCountry).mockReturnValue(countryCode);

  expect(getAppInfo().locale).toBe(locale);
});

test.each([
  [['EUR', 'USD'], 'EUR'],
  [['XXX'], null],
])('reads the currencies %j as %s', (currencies, localeCurrency) => {
  jest.mocked(getCurrencies).mockReturnValue(currencies);

  expect(getAppInfo().localeCurrency).toBe(localeCurrency);
});

test('reports a semantic version', () => {
  expect(getAppInfo().version).toMatch(/^\d+\.\d+\.\d+$/);
});

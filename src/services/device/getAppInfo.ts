import { getCountry, getCurrencies, getLocales, uses24HourClock } from 'react-native-localize';
import { version } from '../../../package.json';
import type { AppInfo } from '../appInfo.service';

const DEFAULT_LANGUAGE_CODE = 'en';
const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;
/** The ISO 4217 code of a region without a currency, such as World. */
const NO_CURRENCY_CODE = 'XXX';

function getRegionSubtag(): string | null {
  const countryCode = getCountry();
  // react-native-localize reports Latin America as UN, for which Intl has no formats.
  if (countryCode === 'UN') {
    return '419';
  }
  // On MIUI the code is an unvalidated system property, and Intl throws on a malformed tag.
  return REGION_SUBTAG_PATTERN.test(countryCode) ? countryCode : null;
}

/** The region setting decides the formats, and it can differ from the language's own region. */
function getLocaleTag(): string {
  const [locale] = getLocales();
  return [locale?.languageCode ?? DEFAULT_LANGUAGE_CODE, locale?.scriptCode, getRegionSubtag()]
    .filter(Boolean)
    .join('-');
}

export function getAppInfo(): AppInfo {
  return {
    version,
    locale: getLocaleTag(),
    localeCurrency: getCurrencies().find(code => code !== NO_CURRENCY_CODE) ?? null,
    uses24HourClock: uses24HourClock(),
  };
}

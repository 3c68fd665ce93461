import { version } from '../../package.json';
import type { AppInfo } from '../../src/services/appInfo.service';
import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';

/** A browser does not know its region's currency. */
export const CURRENCIES_BY_LOCALE: Record<string, string> = {
  'en-US': 'USD',
  'en-GB': 'GBP',
  'en-IN': 'INR',
  'de-DE': 'EUR',
  'fr-FR': 'EUR',
  'ja-JP': 'JPY',
};

interface PreviewOptions {
  appInfo: AppInfo;
  scenarioName: ScenarioName | null;
  textScale: number;
}

/** Reads the query string, and removes `scenario` from it so that a reload keeps the data. */
export function readPreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const scenarioName = url.searchParams.get('scenario');
  if (scenarioName !== null && !isScenarioName(scenarioName)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${scenarioName}"`,
    );
  }
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url.href);

  const { locale, hour12 } = new Intl.DateTimeFormat(url.searchParams.get('locale') ?? undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    appInfo: {
      version,
      locale,
      localeCurrency: CURRENCIES_BY_LOCALE[locale] ?? null,
      uses24HourClock: !hour12,
    },
    scenarioName,
    textScale: Number(url.searchParams.get('textScale') ?? 1),
  };
}

function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}

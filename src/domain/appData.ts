import type { HoldDraft } from './draft/holdDraft';
import type { Goal } from './goal/goal';
import type { Hold } from './hold/hold';
import type { PricePoint } from './priceCheck/pricePoint';
import type { Result } from './result';
import { createDefaultSettings, type Settings } from './settings/settings';

/** Everything that is stored. Each property is one document. */
export interface AppData {
  holds: Hold[];
  pricePoints: PricePoint[];
  goals: Goal[];
  drafts: HoldDraft[];
  settings: Settings;
}

export type DataChangeError =
  'holdLimit' | 'goalLimit' | 'extensionLimit' | 'plusRequired' | 'notFound' | 'invalidStatus';

/** The data after a rule was applied, or the reason why the rule refused. */
export type DataChange = Result<AppData, DataChangeError>;

export function createEmptyData(localeCurrency: string | null): AppData {
  return {
    holds: [],
    pricePoints: [],
    goals: [],
    drafts: [],
    settings: createDefaultSettings(localeCurrency),
  };
}

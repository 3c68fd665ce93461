import type { AppData } from '../appData';
import type { Preferences } from '../settings/settings';

/** The content of an export. It has no entitlement and no drafts. */
export interface ExportedData extends Pick<AppData, 'holds' | 'pricePoints' | 'goals'> {
  exportedAt: number;
  settings: Preferences;
}

import type { AppData } from '../domain/appData';
import { appDataSchema } from '../storage/schema';

/**
 * Throws when a new or changed record violates the stored schema. If it were written, the next
 * load would reject all of the data.
 */
export function validateChangedRecords(previousData: AppData, data: AppData): void {
  const changedData: AppData = {
    holds: listChangedRecords(previousData.holds, data.holds),
    pricePoints: listChangedRecords(previousData.pricePoints, data.pricePoints),
    goals: listChangedRecords(previousData.goals, data.goals),
    drafts: listChangedRecords(previousData.drafts, data.drafts),
    settings: data.settings,
  };
  appDataSchema.parse(changedData, { mode: 'strip' });
}

function listChangedRecords<Item>(previousItems: Item[], items: Item[]): Item[] {
  if (items === previousItems) {
    return [];
  }
  const previousItemSet = new Set(previousItems);
  return items.filter(item => !previousItemSet.has(item));
}

import type { AppData, DataChange } from '../appData';
import { createFailure, createSuccess } from '../result';
import { getTier } from '../tier/tierRules';
import type { Settings } from './settings';

export function changeSettings(data: AppData, changes: Partial<Settings>): DataChange {
  if ('defaultCooldownHours' in changes && !getTier(data.settings).hasCustomCooldowns) {
    return createFailure('plusRequired');
  }
  return createSuccess({ ...data, settings: { ...data.settings, ...changes } });
}

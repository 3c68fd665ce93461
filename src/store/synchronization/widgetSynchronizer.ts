import { buildWidgetSnapshot } from '../../domain/widget/buildWidgetSnapshot';
import type { StoreContext } from '../storeContext';
import type { Synchronizer } from './synchronizer';

export function createWidgetSynchronizer({ services, getData }: StoreContext): Synchronizer {
  const { appInfo, clock, widget } = services;
  // iOS allows a widget only a few dozen background reloads a day, so none is spent on equal content.
  let writtenContent: string | null = null;

  return {
    async synchronize() {
      const data = getData();
      if (!data.settings.onboardingDone) {
        writtenContent = null;
        await widget.clearSnapshot();
        return;
      }
      const snapshot = buildWidgetSnapshot(data, appInfo.locale, clock.getNowMs());
      const content = JSON.stringify({ ...snapshot, updatedAt: null });
      if (content !== writtenContent) {
        await widget.writeSnapshot(snapshot);
        writtenContent = content;
      }
    },
    clearCache() {
      writtenContent = null;
    },
  };
}

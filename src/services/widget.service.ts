import type { WidgetSnapshot } from '../domain/widget/widgetSnapshot';

export interface Widget {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}

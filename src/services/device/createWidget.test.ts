import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { createWidget } from './createWidget';

test('passes the snapshot to the native module as JSON', async () => {
  const nativeModule = { writeSnapshot: jest.fn(), clearSnapshot: jest.fn() };
  const snapshot = { savedTotalText: '39,00 €', nextTitle: null } as WidgetSnapshot;

  await createWidget(nativeModule).writeSnapshot(snapshot);

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith(
    '{"savedTotalText":"39,00 €","nextTitle":null}',
  );
});

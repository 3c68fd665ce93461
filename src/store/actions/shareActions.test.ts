import { buildHold } from '../../../test/support/builders';
import { suspendNextCall } from '../../../test/support/drafts';
import { createLoadedStore, flushPromises } from '../../../test/support/testEnvironment';

const PAYLOAD = { id: 'share-1', receivedAt: 1, text: 'Desk lamp' };

test('removes a payload whose hold was saved right before the process died', async () => {
  const { actions, store, device } = await createLoadedStore({
    holds: [buildHold({ id: PAYLOAD.id })],
    device: { shareQueue: [PAYLOAD] },
  });

  await actions.refreshShareQueue();

  expect(store.state.getState().sharePayloads).toEqual([]);
  expect(device.getState().shareQueue).toEqual([]);
});

test('does not restore a payload when a refresh overlaps its removal', async () => {
  const { actions, store, services } = await createLoadedStore({
    device: { shareQueue: [PAYLOAD] },
  });
  const finishRemoval = suspendNextCall(services.shareReceiver, 'removePayload');

  actions.removeSharePayload(PAYLOAD.id);
  actions.refreshShareQueue();
  await flushPromises();
  await finishRemoval();

  expect(store.state.getState().sharePayloads).toEqual([]);
});

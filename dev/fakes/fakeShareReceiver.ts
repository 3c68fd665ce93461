import { findById, removeById } from '../../src/domain/records';
import type { ShareReceiver } from '../../src/services/shareReceiver.service';
import type { FakeDevice } from './fakeDevice';

export function createFakeShareReceiver(device: FakeDevice): ShareReceiver {
  return {
    listPayloads: async () => device.getState().shareQueue.map(({ html, ...payload }) => payload),
    readPageHtml: async id => findById(device.getState().shareQueue, id)?.html ?? null,
    removePayload: async id =>
      device.setState(state => ({ shareQueue: removeById(state.shareQueue, id) })),
    clearQueue: async () => device.setState({ shareQueue: [] }),
  };
}

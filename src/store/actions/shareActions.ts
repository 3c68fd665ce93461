import { Mutex } from 'async-mutex';
import { findById, removeById } from '../../domain/records';
import type { StoreContext } from '../storeContext';

export interface ShareActions {
  refreshShareQueue(): Promise<void>;
  removeSharePayload(payloadId: string): Promise<void>;
  clearShareQueue(): Promise<void>;
}

export function createShareActions({ services, state, getData }: StoreContext): ShareActions {
  const { shareReceiver } = services;
  // A listing that overlapped a removal would bring the payload back.
  const mutex = new Mutex();

  return {
    refreshShareQueue: () =>
      mutex.runExclusive(async () => {
        const payloads = await shareReceiver.listPayloads();
        const savedPayloads = payloads.filter(({ id }) => findById(getData().holds, id) !== null);
        state.setState({
          sharePayloads: payloads.filter(payload => !savedPayloads.includes(payload)),
        });
        await Promise.all(savedPayloads.map(({ id }) => shareReceiver.removePayload(id)));
      }),

    removeSharePayload: payloadId =>
      mutex.runExclusive(async () => {
        const { sharePayloads } = state.getState();
        state.setState({ sharePayloads: removeById(sharePayloads, payloadId) });
        await shareReceiver.removePayload(payloadId);
      }),

    clearShareQueue: () =>
      mutex.runExclusive(async () => {
        await shareReceiver.clearQueue();
        state.setState({ sharePayloads: [] });
      }),
  };
}

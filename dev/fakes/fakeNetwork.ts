import { createFailure, createSuccess } from '../../src/domain/result';
import type { Connectivity } from '../../src/services/connectivity.service';
import type { PageFetcher } from '../../src/services/pageFetcher.service';
import { subscribeToField, type FakeDevice } from './fakeDevice';

/** Records the request, waits for the network delay, and resolves to whether it got through. */
export async function simulateRequest(device: FakeDevice, url: string): Promise<boolean> {
  const { requestedUrls, networkDelayMs } = device.getState();
  device.setState({ requestedUrls: [...requestedUrls, url] });
  if (networkDelayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, networkDelayMs));
  }
  return device.getState().isOnline;
}

export function createFakePageFetcher(device: FakeDevice): PageFetcher {
  return {
    async fetchPage(url) {
      if (!(await simulateRequest(device, url))) {
        return createFailure('network');
      }
      const html = device.getState().pageHtmlByUrl[url];
      return html === undefined ? createFailure('httpStatus') : createSuccess({ html, url });
    },
  };
}

export function createFakeConnectivity(device: FakeDevice): Connectivity {
  return {
    isOnline: async () => device.getState().isOnline,
    onChange: listener => subscribeToField(device, 'isOnline', listener),
  };
}

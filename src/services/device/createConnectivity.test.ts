import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability request', () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reads isConnected %s as isOnline %s', async (isConnected, isOnline) => {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  jest.mocked(NetInfo.refresh).mockResolvedValue(state);

  expect(await createConnectivity().isOnline()).toBe(isOnline);
});

test('does not report a repeated state', () => {
  const listener = jest.fn();
  createConnectivity().onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  for (const isConnected of [true, true, false, false, true]) {
    emitState({ isConnected } as NetInfoState);
  }

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

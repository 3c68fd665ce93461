import { Linking } from 'react-native';
import { createLinking } from './createLinking';

async function launchWithUrl(url: string | null) {
  const initialUrl = Promise.resolve(url);
  jest.mocked(Linking.getInitialURL).mockReturnValue(initialUrl);
  const linking = createLinking();
  await initialUrl;
  return linking;
}

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });
}

test('reports the launch URL once', async () => {
  const linking = await launchWithUrl('wantwait://home');
  const listener = jest.fn();

  linking.onDeepLink(listener)();
  linking.onDeepLink(listener);

  expect(listener.mock.calls).toEqual([['wantwait://home']]);
});

test("reports only URLs of the app's scheme", async () => {
  const listener = jest.fn();
  (await launchWithUrl(null)).onDeepLink(listener);

  emitUrl('https://shop.example/lamp');
  emitUrl('wantwait://share');

  expect(listener.mock.calls).toEqual([['wantwait://share']]);
});

test('does not call a listener that has unsubscribed', async () => {
  const listener = jest.fn();
  (await launchWithUrl(null)).onDeepLink(listener)();

  emitUrl('wantwait://share');

  expect(listener).not.toHaveBeenCalled();
});

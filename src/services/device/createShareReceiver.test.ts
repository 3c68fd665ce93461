import { createShareReceiver } from './createShareReceiver';

const nativeModule = {
  listPayloads: jest.fn(),
  readPageHtml: jest.fn(),
  removePayload: jest.fn(),
  clearQueue: jest.fn(),
};

test('lists payloads oldest first', async () => {
  const olderPayload = { id: 'b', receivedAt: 900, text: 'Desk lamp' };
  const newerPayload = { id: 'a', receivedAt: 1000, url: 'https://shop.example/chair' };
  nativeModule.listPayloads.mockResolvedValue([newerPayload, olderPayload]);

  expect(await createShareReceiver(nativeModule).listPayloads()).toEqual([
    olderPayload,
    newerPayload,
  ]);
});

test.each([
  ['<title>Lamp</title>', '<title>Lamp</title>'],
  [null, null],
  [undefined, null],
])('reads the native page %s as %s', async (nativeHtml, html) => {
  nativeModule.readPageHtml.mockResolvedValue(nativeHtml);

  expect(await createShareReceiver(nativeModule).readPageHtml('a')).toBe(html);
});

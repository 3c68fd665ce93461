import { startLocalHttpServer, type LocalHttpServer } from '../../../test/support/localHttpServer';
import { FETCH_TIMEOUT_MS, MAX_RESPONSE_BYTES } from '../pageFetcher.service';
import { createPageFetcher } from './createPageFetcher';

let server: LocalHttpServer;

beforeEach(async () => {
  server = await startLocalHttpServer();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

function fetchPath(path: string) {
  return createPageFetcher().fetchPage(server.getUrl(path));
}

test('follows a redirect and reports the final URL', async () => {
  server.setRoute('/short', (_, response) => response.writeHead(301, { Location: '/lamp' }).end());
  server.setBody('/lamp', '<title>Lamp</title>');

  expect(await fetchPath('/short')).toEqual({
    ok: true,
    value: { html: '<title>Lamp</title>', url: server.getUrl('/lamp') },
  });
});

test('sends the headers of a mobile browser', async () => {
  await fetchPath('/lamp');

  expect(server.requests[0]?.headers).toMatchObject({
    accept: expect.stringMatching(/^text\/html/),
    'user-agent': expect.stringMatching(/^Mozilla\/5\.0 .* Mobile/),
  });
});

// Node has no cookie store, so the request itself cannot show this.
test('omits credentials', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await fetchPath('/lamp');

  expect(fetchSpy.mock.calls[0]?.[1]).toMatchObject({ credentials: 'omit' });
});

test.each([
  ['text/html; charset=ISO-8859-1', '436166e9', 'Café'],
  ['text/html;charset="windows-1252"', '333980', '39€'],
  ['TEXT/HTML; Charset=Shift_JIS', '93fa967b', '日本'],
  ['text/html; charset=EUC-JP', 'c6fccbdc', '日本'],
  ['text/html', '3339e282ac', '39€'],
  ['text/html; charset=none', '3339e282ac', '39€'],
  ['text/html; charset=ISO-8859-1', 'efbbbf3339e282ac', '39€'],
  ['application/xhtml+xml; charset=utf-8', '41ff42', 'A\uFFFDB'],
  ['text/html', '', ''],
])('decodes a "%s" body with the bytes "%s"', async (contentType, bodyHex, html) => {
  server.setBody('/lamp', Buffer.from(bodyHex, 'hex'), contentType);

  expect(await fetchPath('/lamp')).toMatchObject({ value: { html } });
});

test.each([
  ['text/html', '<meta charset="Shift_JIS">', '93fa967b', '日本'],
  ['text/html', '<meta http-equiv="Content-Type" content="text/html; charset=latin1">', 'a3', '£'],
  ['text/html; charset=utf-8', '<meta charset="latin1">', 'c2a3', '£'],
])('decodes a "%s" body that starts with %s', async (contentType, metaTag, textHex, text) => {
  const body = Buffer.concat([Buffer.from(metaTag), Buffer.from(textHex, 'hex')]);
  server.setBody('/lamp', body, contentType);

  expect(await fetchPath('/lamp')).toMatchObject({ value: { html: metaTag + text } });
});

test.each([403, 404, 503])('fails on status %d', async status => {
  server.setRoute('/lamp', (_, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<title>Error</title>');
  });

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'httpStatus' });
});

test.each(['application/pdf', 'image/jpeg', ''])('refuses the content type "%s"', async type => {
  server.setBody('/lamp', 'content', type);

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'contentType' });
});

test('accepts a body at the size limit', async () => {
  server.setBody('/lamp', Buffer.alloc(MAX_RESPONSE_BYTES, 'a'));

  expect((await fetchPath('/lamp')).ok).toBe(true);
});

test('refuses a body one byte over the size limit', async () => {
  server.setBody('/lamp', Buffer.alloc(MAX_RESPONSE_BYTES + 1, 'a'));

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'tooLarge' });
});

test('fails when the connection is reset', async () => {
  server.setRoute('/lamp', request => request.destroy());

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'network' });
});

test('fails on a redirect loop', async () => {
  server.setRoute('/lamp', (_, response) => response.writeHead(302, { Location: '/lamp' }).end());

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'network' });
});

test('times out when no response arrives', async () => {
  jest.useFakeTimers();
  server.setRoute('/lamp', () => jest.advanceTimersByTime(FETCH_TIMEOUT_MS));

  expect(await fetchPath('/lamp')).toEqual({ ok: false, error: 'timeout' });
});

test('times out when the body never ends', async () => {
  jest.useFakeTimers();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  server.setRoute('/lamp', (_, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html' }).write('<title>');
  });

  const result = fetchPath('/lamp');
  await fetchSpy.mock.results[0]?.value;
  jest.advanceTimersByTime(FETCH_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, error: 'timeout' });
});

import { getDisplayHost, MAX_URL_LENGTH, parseLink, upgradeToHttps } from './parseLink';

test.each([
  ['https://shop.example/p?id=1#size', 'https://shop.example/p?id=1#size'],
  ['http://shop.example/p', 'http://shop.example/p'],
  ['shop.example/p', 'https://shop.example/p'],
  ['shop.example:8443/p', 'https://shop.example:8443/p'],
  [' Https://Shop.Example/Lamp\n', 'https://shop.example/Lamp'],
  ['\u200ehttps://shop.example/p\u200b', 'https://shop.example/p'],
  ['https://shop.example/p?q=50%', 'https://shop.example/p?q=50%'],
  ['bücher.example/größe', 'https://xn--bcher-kva.example/gr%C3%B6%C3%9Fe'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseLink(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,lamp.example',
  'file:///photos/lamp.jpg',
  'ftp://shop.example/p',
  'intent://shop.example/p',
  'wantwait://share',
  'mailto:sales@shop.example',
  'tel:5550100',
])('rejects the scheme of %j', text => {
  expect(parseLink(text)).toBeNull();
});

test.each(['', 'lamp', 'desk lamp', '39.99', 'https://', 'shop..example'])(
  'rejects %j, which is not a link',
  text => {
    expect(parseLink(text)).toBeNull();
  },
);

test.each([
  'sales@shop.example',
  'https://shop.example@other.example',
  'https://:secret@shop.example',
])('rejects the credentials in %s', text => {
  expect(parseLink(text)).toBeNull();
});

test('limits the length of the encoded URL', () => {
  const longestUrl = 'https://shop.example/'.padEnd(MAX_URL_LENGTH, 'a');

  expect(parseLink(longestUrl)).toBe(longestUrl);
  expect(parseLink(`${longestUrl}a`)).toBeNull();
  expect(parseLink(`${longestUrl.slice(0, -1)}ä`)).toBeNull();
});

test('upgrades only the scheme to HTTPS', () => {
  expect(upgradeToHttps('http://a.example/?to=http://b.example')).toBe(
    'https://a.example/?to=http://b.example',
  );
});

test.each([
  ['https://www.shop.example/p', 'shop.example'],
  ['https://m.shop.example/p', 'shop.example'],
  ['https://market.example/p', 'market.example'],
])('displays the host of %s as %s', (url, expectedHost) => {
  expect(getDisplayHost(url)).toBe(expectedHost);
});

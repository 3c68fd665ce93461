import { getNavigationKind } from './getNavigationKind';

test.each([
  ['https://shop.example/lamp', 'page'],
  ['HTTP://shop.example/lamp', 'page'],
  ['about:blank', 'page'],
  ['about:srcdoc', 'page'],
  ['shop://home', 'otherApp'],
  ['intent://item#Intent;scheme=https;end', 'otherApp'],
  ['itms-apps://apps.example/app', 'otherApp'],
  ['tel:5550100', 'otherApp'],
  ['file:///photos/a.jpg', 'unsupported'],
  ['javascript:void(0)', 'unsupported'],
  ['data:text/html,lamp', 'unsupported'],
])('classifies %s as %s', (url, expectedKind) => {
  expect(getNavigationKind(url)).toBe(expectedKind);
});

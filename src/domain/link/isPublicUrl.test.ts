import { isPublicUrl } from './isPublicUrl';

test.each([
  'https://cdn.shop.example/lamp.jpg',
  'http://shop.example:8080/lamp.jpg',
  'https://local.shop.example./lamp.jpg',
  'https://xn--bcher-kva.example/lamp.jpg',
])('accepts %s', url => {
  expect(isPublicUrl(url)).toBe(true);
});

test.each([
  'https://localhost/lamp.jpg',
  'https://LOCALHOST./lamp.jpg',
  'https://images.localhost/lamp.jpg',
  'https://router/lamp.jpg',
  'https://printer.local./lamp.jpg',
  'https://nas.home.arpa/lamp.jpg',
  'https://files.internal/lamp.jpg',
  'https://192.168.1.1/lamp.jpg',
  'https://0x7f.0x1/lamp.jpg',
  'https://2130706433/lamp.jpg',
  'https://[::1]/lamp.jpg',
  'https://shop.example@127.0.0.1/lamp.jpg',
  'file://shop.example/lamp.jpg',
  'data:image/png;base64,AAAA',
  '/lamp.jpg',
])('rejects %s', url => {
  expect(isPublicUrl(url)).toBe(false);
});

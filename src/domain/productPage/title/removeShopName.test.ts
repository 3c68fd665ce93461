import { removeShopName, removeShopSuffix } from './removeShopName';

test.each([
  ['Desk Lamp | Lumora', 'www.lumora.example'],
  ['Desk Lamp – Lumora Online Shop', 'lumora.example'],
  ['Desk Lamp - Lumóra UK - Free delivery', 'lumora.example'],
  ['Desk Lamp | Light & Shade', 'light-shade.example'],
  ['Lumora | Desk Lamp', 'lumora.example'],
  ['Amazon.com: Desk Lamp : Home & Kitchen', 'www.amazon.com'],
  ['Desk Lamp: Amazon.co.uk: Lighting', 'www.amazon.co.uk'],
])('removes the shop from %p on %s', (title, hostname) => {
  expect(removeShopName(title, { hostname })).toBe('Desk Lamp');
});

test('removes a site name that differs from the host name', () => {
  expect(
    removeShopName('Desk Lamp — Maison Clair', {
      hostname: 'mc.example',
      siteName: 'Maison Clair',
    }),
  ).toBe('Desk Lamp');
});

test.each([
  'Desk Lamp - Brass',
  'Desk Lamp | 40 cm',
  'Lumora Desk Lamp',
  'Dune: Part Two',
  'Lumora',
])('keeps %p', title => {
  expect(removeShopName(title, { hostname: 'lumora.example' })).toBe(title);
});

test.each([
  ['Desk Lamp | Maison Clair', 'Desk Lamp'],
  ['Desk Lamp | Brass | Lumora', 'Desk Lamp | Brass'],
  ['Desk Lamp | 40 cm', 'Desk Lamp | 40 cm'],
])('shortens the page title %p to %p', (pageTitle, expectedTitle) => {
  expect(removeShopSuffix(pageTitle, { hostname: 'lumora.example' })).toBe(expectedTitle);
});

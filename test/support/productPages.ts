import { extractProduct } from '../../src/domain/productPage/extractProduct';

export const PRODUCT_URL = 'https://shop.example/products/desk-lamp';
export const HEADING = '<h1>Desk Lamp</h1>';

export function buildJsonLd(data: unknown) {
  const json = typeof data === 'string' ? data : JSON.stringify(data);
  return `<script type="application/ld+json">${json}</script>`;
}

export function buildOffer(price: unknown, overrides = {}) {
  return { '@type': 'Offer', price, priceCurrency: 'USD', ...overrides };
}

export function buildProduct(overrides = {}) {
  return { '@type': 'Product', name: 'Desk Lamp', offers: buildOffer('39.00'), ...overrides };
}

export function buildProductJsonLd(overrides = {}) {
  return buildJsonLd(buildProduct(overrides));
}

export function buildMetaTags(properties: Record<string, string>) {
  return Object.entries(properties)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

export async function extractPrice(html: string, pageUrl = PRODUCT_URL) {
  return (await extractProduct(html, pageUrl)).price;
}

export async function extractAmount(html: string, pageUrl = PRODUCT_URL) {
  return (await extractPrice(html, pageUrl))?.decimalAmount ?? null;
}

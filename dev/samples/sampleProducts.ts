import type { Category } from '../../src/domain/hold/hold';
import type { QueuedShare } from '../fakes/fakeDevice';
import { getSampleImageUri, type SampleImageName } from './sampleImages';

export interface SampleProduct {
  title: string;
  /** In major units, so that it suits any currency. */
  price: number;
  category: Category;
  url: string;
  imageName: SampleImageName;
}

function defineProduct(
  title: string,
  price: number,
  category: Category,
  host: string,
  imageName: SampleImageName,
): SampleProduct {
  return { title, price, category, imageName, url: `https://${host}/products/${imageName}` };
}

export const SAMPLE_PRODUCTS = {
  lamp: defineProduct('Desk lamp', 39, 'home', 'lights.example', 'desk-lamp'),
  espressoMaker: defineProduct(
    'Stovetop espresso maker, 6 cups',
    64,
    'home',
    'kitchen.example',
    'espresso-maker',
  ),
  headphones: defineProduct('Wireless headphones', 249, 'tech', 'audio.example', 'headphones'),
  shoes: defineProduct('Trail running shoes', 128, 'clothes', 'trail.example', 'running-shoe'),
  satchel: defineProduct('Leather satchel', 189, 'clothes', 'leather.example', 'satchel'),
};

export function buildProductPage(
  { title, price, imageName }: SampleProduct,
  currency = 'USD',
): string {
  const product = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name: title,
    image: `/images/${imageName}.png`,
    offers: { '@type': 'Offer', price: price.toFixed(2), priceCurrency: currency },
  };
  return `<html><head><script type="application/ld+json">${JSON.stringify(product)}</script></head></html>`;
}

const UNSTRUCTURED_PAGE_URL = 'https://crafts.example/wool-blanket';
const PRICELESS_PAGE_URL = 'https://gallery.example/harbor-print';

export const SAMPLE_PAGES: Record<string, string> = {
  ...Object.fromEntries(
    Object.values(SAMPLE_PRODUCTS).map(product => [product.url, buildProductPage(product)]),
  ),
  [UNSTRUCTURED_PAGE_URL]:
    '<html><head><title>Wool blanket</title></head><body><h1>Wool blanket</h1><p class="price">$89.00</p><button>Add to cart</button></body></html>',
  [PRICELESS_PAGE_URL]:
    '<html><head><title>Harbor print</title></head><body><h1>Harbor print</h1></body></html>',
};

export const SAMPLE_SHARES = {
  Product: { url: SAMPLE_PRODUCTS.espressoMaker.url },
  'Uncertain price': { url: UNSTRUCTURED_PAGE_URL },
  'No price': { url: PRICELESS_PAGE_URL },
  'Text only': { text: 'That green rain jacket' },
  Image: { imageUri: getSampleImageUri('running-shoe') },
} satisfies Record<string, Partial<QueuedShare>>;

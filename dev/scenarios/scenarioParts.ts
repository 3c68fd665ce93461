import type { Hold } from '../../src/domain/hold/hold';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/duration';
import { buildBoughtHold, buildHold, buildSkippedHold } from '../../test/support/builders';
import { SAMPLE_PRODUCTS, type SampleProduct } from '../samples/sampleProducts';

function getProductFields({
  title,
  price,
  category,
  url,
  imageName,
}: SampleProduct): Partial<Hold> {
  return { title, price: price * 100, category, url, imagePath: `${imageName}.png` };
}

/** One ready hold and three waiting ones. */
export function buildActiveHolds(
  nowMs: number,
  goalId: string,
  headphonesFields: Partial<Hold> = {},
): Hold[] {
  const { lamp, shoes, headphones } = SAMPLE_PRODUCTS;
  return [
    { ...getProductFields(lamp), endsAt: nowMs - 2 * HOUR_MS },
    { ...getProductFields(shoes), endsAt: nowMs + 5 * HOUR_MS + 12 * MINUTE_MS },
    { ...getProductFields(headphones), endsAt: nowMs + 27 * HOUR_MS, ...headphonesFields },
    {
      title: 'Board game expansion',
      price: 3499,
      category: 'hobbies' as const,
      note: 'We have only played the base game twice.',
      endsAt: nowMs + 62 * HOUR_MS,
    },
  ].map(fields => buildHold({ goalId, ...fields }));
}

/** Three recent decisions, of which one can still be undone. */
export function buildRecentDecisions(nowMs: number, goalId: string): Hold[] {
  const { satchel, espressoMaker } = SAMPLE_PRODUCTS;
  return [
    buildBoughtHold({
      ...getProductFields(espressoMaker),
      title: 'Espresso maker',
      decidedAt: nowMs - 3 * DAY_MS - MINUTE_MS,
    }),
    buildSkippedHold({ ...getProductFields(satchel), decidedAt: nowMs - 3 * DAY_MS }),
    buildSkippedHold({
      title: 'Film camera',
      price: 12_000,
      category: 'tech',
      goalId,
      decidedAt: nowMs - HOUR_MS,
    }),
  ];
}

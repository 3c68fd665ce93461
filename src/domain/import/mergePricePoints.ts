import type { AppData } from '../appData';
import type { Hold } from '../hold/hold';
import type { PricePoint } from '../priceCheck/pricePoint';

type PriceHistory = Pick<AppData, 'holds' | 'pricePoints'>;

/** A price point never changes, so the histories are joined whichever version of a hold wins. */
export function mergePricePoints(
  stored: PriceHistory,
  imported: PriceHistory,
  mergedHolds: Hold[],
): { records: PricePoint[]; addedCount: number } {
  const storedPoints = listApplicablePoints(stored, mergedHolds);
  const storedIds = new Set(storedPoints.map(point => point.id));
  const addedPoints = listApplicablePoints(imported, mergedHolds).filter(
    point => !storedIds.has(point.id),
  );
  return { records: [...storedPoints, ...addedPoints], addedCount: addedPoints.length };
}

/** As after an edit, prices from another link or in another currency no longer apply to a hold. */
function listApplicablePoints(
  { holds, pricePoints }: PriceHistory,
  mergedHolds: Hold[],
): PricePoint[] {
  const holdIds = new Set(pricePoints.map(point => point.holdId));
  const sourcesById = mapPriceSourcesById(holds, holdIds);
  const mergedSourcesById = mapPriceSourcesById(mergedHolds, holdIds);
  return pricePoints.filter(
    ({ holdId }) =>
      sourcesById.has(holdId) && sourcesById.get(holdId) === mergedSourcesById.get(holdId),
  );
}

function mapPriceSourcesById(holds: Hold[], holdIds: ReadonlySet<string>): Map<string, string> {
  const selectedHolds = holds.filter(hold => holdIds.has(hold.id));
  return new Map(selectedHolds.map(hold => [hold.id, `${hold.currency} ${hold.url}`]));
}

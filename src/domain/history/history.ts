import { isInRange, type TimeRange } from '../analytics/periods';
import { getAnalyticsCategory, type AnalyticsCategory } from '../hold/analyticsCategory';
import type { DecidedHold, Decision, Hold } from '../hold/hold';
import { isDecidedHold } from '../hold/holdStatus';
import { createTextMatcher } from '../text/createTextMatcher';
import { getDayStart } from '../time/calendar';

export interface HistoryDay {
  startMs: number;
  holds: DecidedHold[];
}

/** The skips behind one category row of Analytics. */
export interface CategoryFilter extends TimeRange {
  category: AnalyticsCategory;
  currency: string;
}

export interface HistoryFilter {
  decision: Decision | 'all';
  query: string;
  categoryFilter?: CategoryFilter;
}

/** Groups decided holds by local day, latest decision first. */
export function groupHistoryByDay(holds: Hold[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  const decidedHolds = holds
    .filter(isDecidedHold)
    .sort((first, second) => second.decidedAt - first.decidedAt);
  let day: HistoryDay | undefined;
  for (const hold of decidedHolds) {
    if (day === undefined || hold.decidedAt < day.startMs) {
      day = { startMs: getDayStart(hold.decidedAt), holds: [] };
      days.push(day);
    }
    day.holds.push(hold);
  }
  return days;
}

/** `query` searches titles, notes, categories and the host names of links. */
export function filterHistory(days: HistoryDay[], filter: HistoryFilter): HistoryDay[] {
  const { decision, query, categoryFilter } = filter;
  const matchesQuery = createTextMatcher(query);
  const isMatch = (hold: DecidedHold): boolean =>
    (decision === 'all' || hold.status === decision) &&
    (categoryFilter === undefined || matchesCategoryFilter(hold, categoryFilter)) &&
    (query === '' || matchesQuery(getSearchText(hold)));
  return days
    .map(({ startMs, holds }) => ({ startMs, holds: holds.filter(isMatch) }))
    .filter(day => day.holds.length > 0);
}

function getSearchText({ title, note, category, url }: Hold): string {
  // A stored link is always `scheme://host/…`, and the URL parser is too slow to run per hold.
  const host = url?.split('/', 3)[2];
  return `${title} ${note ?? ''} ${category ?? ''} ${host ?? ''}`;
}

function matchesCategoryFilter(hold: DecidedHold, filter: CategoryFilter): boolean {
  return (
    hold.currency === filter.currency &&
    isInRange(hold.decidedAt, filter) &&
    getAnalyticsCategory(hold) === filter.category
  );
}

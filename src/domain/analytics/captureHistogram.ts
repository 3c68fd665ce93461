import type { Hold } from '../hold/hold';
import { getDayStart } from '../time/calendar';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS } from '../time/duration';
import { getWeekdayIndex, isInRange, type TimeRange } from './periods';

/** A night belongs to the day on which it began, so 01:00 on Saturday is Friday night. */
const DAY_START_HOUR = 5;

const TIMES_OF_DAY = [
  { name: 'morning', startHour: DAY_START_HOUR, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 17 },
  { name: 'evening', startHour: 17, endHour: 22 },
  { name: 'night', startHour: 22, endHour: Infinity },
] as const;

type TimeOfDay = (typeof TIMES_OF_DAY)[number]['name'];

export interface HistogramRow {
  timeOfDay: TimeOfDay;
  /** One count for each day, from the first day of the week. */
  holdCounts: number[];
}

interface HistogramPeak {
  timeOfDay: TimeOfDay;
  /** Null when only the time of day has a maximum. */
  weekdayIndex: number | null;
  holdCount: number;
}

export interface CaptureHistogram {
  rows: HistogramRow[];
  holdCount: number;
  peak: HistogramPeak | null;
}

/** Counts the holds created in `range`, decided or not, by local time of day and weekday. */
export function buildCaptureHistogram(
  holds: Hold[],
  range: TimeRange,
  firstWeekday: number,
): CaptureHistogram {
  const getLocalTime = createLocalTimeLookup(range, firstWeekday);
  const localTimes = holds
    .filter(hold => isInRange(hold.createdAt, range))
    .map(hold => getLocalTime(hold.createdAt));

  const rows = TIMES_OF_DAY.map(({ name, startHour, endHour }) => {
    const holdCounts = new Array<number>(DAYS_PER_WEEK).fill(0);
    for (const { weekdayIndex, hour } of localTimes) {
      if (hour >= startHour && hour < endHour) {
        holdCounts[weekdayIndex] = (holdCounts[weekdayIndex] ?? 0) + 1;
      }
    }
    return { timeOfDay: name, holdCounts };
  });
  return { rows, holdCount: localTimes.length, peak: findPeak(rows) };
}

/**
 * Local `Date` fields are slow on Hermes, so they are read once a day and not once a hold. `hour`
 * is counted from the day's start and passes 24. Daylight saving changes only the night's length.
 */
function createLocalTimeLookup(
  range: TimeRange,
  firstWeekday: number,
): (timeMs: number) => { weekdayIndex: number; hour: number } {
  const firstDate = new Date(getDayStart(range.startMs, -1));
  const [year, month, day] = [firstDate.getFullYear(), firstDate.getMonth(), firstDate.getDate()];
  const firstDayIndex = getWeekdayIndex(firstDate.getTime(), firstWeekday);
  const startTimes: number[] = [];
  const getStartMs = (dayOffset: number): number =>
    (startTimes[dayOffset] ??= new Date(year, month, day + dayOffset, DAY_START_HOUR).getTime());

  return timeMs => {
    const nearestOffset = Math.round((timeMs - getStartMs(0)) / DAY_MS);
    const dayOffset = timeMs < getStartMs(nearestOffset) ? nearestOffset - 1 : nearestOffset;
    return {
      weekdayIndex: (firstDayIndex + dayOffset) % DAYS_PER_WEEK,
      hour: DAY_START_HOUR + (timeMs - getStartMs(dayOffset)) / HOUR_MS,
    };
  };
}

function findPeak(rows: HistogramRow[]): HistogramPeak | null {
  const cells = rows.flatMap(({ timeOfDay, holdCounts }) =>
    holdCounts.map((holdCount, weekdayIndex) => ({ timeOfDay, weekdayIndex, holdCount })),
  );
  const rowTotals = rows.map(({ timeOfDay, holdCounts }) => ({
    timeOfDay,
    weekdayIndex: null,
    holdCount: holdCounts.reduce((total, holdCount) => total + holdCount),
  }));
  return findUniqueMaximum(cells) ?? findUniqueMaximum(rowTotals);
}

/** Neither a tie nor a single hold is a pattern. */
function findUniqueMaximum(candidates: HistogramPeak[]): HistogramPeak | null {
  const [highest, next] = [...candidates].sort(
    (first, second) => second.holdCount - first.holdCount,
  );
  return highest && next && highest.holdCount > Math.max(next.holdCount, 1) ? highest : null;
}

import type { SeriesPoint } from '../../domain/analytics/savingsSeries';

export interface ChartPoint extends SeriesPoint {
  axisLabel: string;
  headline: string;
  amountText: string;
  changeText: string;
}

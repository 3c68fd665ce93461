import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { PERIODS_PER_RANGE } from '../../domain/analytics/periods';
import type { SeriesMode } from '../../domain/analytics/savingsSeries';
import { useServices } from '../../libs/hooks/useAppStore';
import { useContentWidth } from '../../libs/hooks/useContentWidth';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { PeriodFormatter } from './createPeriodFormatter';
import { PeriodHeadline } from './PeriodHeadline';
import { SavingsChart } from './SavingsChart';

interface SavingsSectionProps {
  analytics: Analytics;
  mode: SeriesMode;
  periodFormatter: PeriodFormatter;
}

/** Holds the selected period, so a drag renders nothing but the headline and the chart. */
export function SavingsSection({
  analytics: { series, currency, unit },
  mode,
  periodFormatter,
}: SavingsSectionProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { haptics } = useServices();
  const { formatAmount } = useFormatter();
  const width = useContentWidth();
  const [selectedIndex, setSelectedIndex] = useState(PERIODS_PER_RANGE - 1);
  // Several drag events can arrive before the next render, and must play one haptic.
  const latestIndexRef = useRef(selectedIndex);

  const points = series[mode].map(point => ({
    ...point,
    axisLabel: periodFormatter.formatAxisLabel(point),
    headline: periodFormatter.formatHeadline(point, mode),
    amountText: formatAmount(point.amountMinor, currency),
    changeText: periodFormatter.formatChange(point, currency),
  }));
  const selectedPoint = points[selectedIndex];

  function selectPeriod(index: number): void {
    if (index !== latestIndexRef.current) {
      latestIndexRef.current = index;
      setSelectedIndex(index);
      haptics.playSelection();
    }
  }

  return (
    <>
      {selectedPoint && (
        <PeriodHeadline
          selectedPoint={selectedPoint}
          points={points}
          currency={currency}
          width={width}
        />
      )}
      <SavingsChart
        points={points}
        currency={currency}
        width={width}
        selectedIndex={selectedIndex}
        emptyMessage={t(`chart.noSkips.${unit}`)}
        onSelect={selectPeriod}
      />
    </>
  );
}

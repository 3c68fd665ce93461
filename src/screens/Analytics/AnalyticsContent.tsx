import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldRow } from '../../components/HoldRow';
import { ScreenBody } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { computeAnalytics } from '../../domain/analytics/computeAnalytics';
import { isInRange, type PeriodUnit } from '../../domain/analytics/periods';
import type { SeriesMode } from '../../domain/analytics/savingsSeries';
import { getDayStart } from '../../domain/time/calendar';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useClockValue } from '../../libs/hooks/useClockValue';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { AnalyticsEmptyState } from './AnalyticsEmptyState';
import { CaptureSection } from './CaptureSection';
import { ChartControls } from './ChartControls';
import { createPeriodFormatter } from './createPeriodFormatter';
import { CurrencyChips } from './CurrencyChips';
import { DecisionCards } from './DecisionCards';
import { RangePager } from './RangePager';
import { SavingsSection } from './SavingsSection';
import { TopCategories } from './TopCategories';

export function AnalyticsContent({ displayCurrency }: { displayCurrency: string }): ReactElement {
  const { t } = useTranslation('analytics');
  const formatter = useFormatter();
  const { locale, formatDate } = formatter;
  const holds = useAppData(data => data.holds);
  // No figure depends on the time of day, so the screen follows the clock only at midnight.
  const nowMs = useClockValue(getDayStart);
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [mode, setMode] = useState<SeriesMode>('perPeriod');
  const [preferredCurrency, setPreferredCurrency] = useState(displayCurrency);
  const [anchorMs, setAnchorMs] = useState<number>();

  const analytics = useMemo(
    () => computeAnalytics(holds, { unit, preferredCurrency, locale, nowMs, anchorMs }),
    [holds, unit, preferredCurrency, locale, nowMs, anchorMs],
  );
  if (analytics === null) {
    return <AnalyticsEmptyState hasHolds={holds.length > 0} />;
  }

  const { currency, currencies, range, topCategories, largestSkip, captureHistogram } = analytics;
  const periodFormatter = createPeriodFormatter(formatter, unit, nowMs);
  const rangeLabel = periodFormatter.formatRange(range);
  return (
    <ScreenBody>
      <ChartControls unit={unit} mode={mode} onSelectUnit={setUnit} onSelectMode={setMode} />
      {currencies.length > 1 && (
        <CurrencyChips
          currencies={currencies}
          selectedCurrency={currency}
          onSelect={setPreferredCurrency}
        />
      )}
      <SavingsSection
        // A new range starts with its last period selected.
        key={`${unit}:${range.startMs}`}
        analytics={analytics}
        mode={mode}
        periodFormatter={periodFormatter}
      />
      <RangePager
        analytics={analytics}
        label={rangeLabel}
        isCurrentRange={isInRange(nowMs, range)}
        onChange={nextAnchorMs => setAnchorMs(nextAnchorMs === nowMs ? undefined : nextAnchorMs)}
      />
      <DecisionCards analytics={analytics} />
      {topCategories.length > 0 && <TopCategories analytics={analytics} rangeLabel={rangeLabel} />}
      {largestSkip !== null && (
        <>
          <SectionHeader title={t('largestSkip')} />
          <HoldRow hold={largestSkip} caption={formatDate(largestSkip.decidedAt)} />
        </>
      )}
      {captureHistogram.holdCount > 0 && <CaptureSection analytics={analytics} />}
    </ScreenBody>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { listDaysOfWeek } from '../../domain/analytics/periods';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { CaptureHeatmap } from './CaptureHeatmap';

export function CaptureSection({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateTime } = useFormatter();
  const { rows, holdCount, peak } = analytics.captureHistogram;
  const weekdays = listDaysOfWeek(analytics.range.startMs, analytics.firstWeekday).map(dayMs => ({
    name: formatDateTime(dayMs, { weekday: 'long' }),
    initial: formatDateTime(dayMs, { weekday: 'narrow' }),
  }));

  function describePeak(): string {
    if (peak === null) {
      return t('captures.noPeak');
    }
    const weekday = weekdays.find((_, index) => index === peak.weekdayIndex);
    return weekday === undefined
      ? t(`captures.timePeak.${peak.timeOfDay}`)
      : t(`captures.weekdayPeak.${peak.timeOfDay}`, { weekday: weekday.name });
  }

  return (
    <View>
      <SectionHeader title={t('captures.title')} />
      <Card>
        <AppText weight="semibold">{describePeak()}</AppText>
        <AppText variant="caption" color="textMuted">
          {peak === null
            ? t('captures.noPeakHint')
            : t('captures.peakShare', { peakCount: peak.holdCount, holdCount })}
        </AppText>
        <CaptureHeatmap rows={rows} weekdays={weekdays} />
      </Card>
    </View>
  );
}

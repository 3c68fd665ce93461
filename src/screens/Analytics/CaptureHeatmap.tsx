import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { HistogramRow } from '../../domain/analytics/captureHistogram';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALES, useColors } from '../../libs/theme';

const MIN_FILL_OPACITY = 0.12;
/** Keeps `textPrimary` above a contrast of 4.5:1 in the dark scheme. */
const MAX_FILL_OPACITY = 0.48;

interface CaptureHeatmapProps {
  rows: HistogramRow[];
  weekdays: { name: string; initial: string }[];
}

export function CaptureHeatmap({ rows, weekdays }: CaptureHeatmapProps): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);
  const isLargeText = useIsLargeText();
  const maxCount = Math.max(...rows.flatMap(row => row.holdCounts));
  const rowStyle = isLargeText ? styles.stackedRow : styles.row;
  const cellsStyle = [styles.cells, !isLargeText && styles.inlineCells];

  function describeCounts(holdCounts: number[]): string {
    const descriptions = weekdays.flatMap(({ name }, index) => {
      const count = holdCounts[index];
      return count ? t('captures.cell', { count, weekday: name }) : [];
    });
    return descriptions.join(', ') || t('captures.emptyRow');
  }

  return (
    <View style={styles.heatmap}>
      <View aria-hidden style={cellsStyle}>
        {weekdays.map(({ name, initial }) => (
          <AppText key={name} variant="footnote" color="textMuted" isCentered style={styles.fill}>
            {initial}
          </AppText>
        ))}
      </View>
      {rows.map(({ timeOfDay, holdCounts }) => {
        const label = t(`captures.timesOfDay.${timeOfDay}`);
        return (
          <View
            key={timeOfDay}
            accessible
            aria-label={t('common:labelledValue', { label, value: describeCounts(holdCounts) })}
            style={rowStyle}
          >
            <AppText
              variant="footnote"
              color="textMuted"
              maxFontSizeMultiplier={isLargeText ? MAX_FONT_SCALES.footnote : MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
            <View style={cellsStyle}>
              {holdCounts.map((holdCount, index) => (
                <HeatmapCell key={index} holdCount={holdCount} maxCount={maxCount} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

interface HeatmapCellProps {
  holdCount: number;
  maxCount: number;
}

function HeatmapCell({ holdCount, maxCount }: HeatmapCellProps): ReactElement {
  const colors = useColors();
  const cellStyle = [styles.cell, { backgroundColor: colors.background }];
  if (holdCount === 0) {
    return <View style={cellStyle} />;
  }
  const isMaximum = holdCount === maxCount;
  const opacity = isMaximum
    ? 1
    : MIN_FILL_OPACITY + ((MAX_FILL_OPACITY - MIN_FILL_OPACITY) * holdCount) / maxCount;
  return (
    <View style={cellStyle}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.accent, opacity }]} />
      <AppText
        variant="footnote"
        weight="semibold"
        color={isMaximum ? 'scrim' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {holdCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { marginTop: 12, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedRow: { gap: 2 },
  cells: { flexDirection: 'row', gap: 4 },
  inlineCells: { width: '72%', alignSelf: 'flex-end' },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    height: 30,
    borderRadius: 8,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

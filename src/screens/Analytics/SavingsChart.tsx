import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../libs/theme';
import { AmountAxis } from './AmountAxis';
import { ChartLine } from './ChartLine';
import type { ChartPoint } from './chartPoint';
import { createAmountScale, createIndexScale, listAmountTicks } from './chartScales';
import { estimateMaxWidth } from './estimateMaxWidth';
import { formatAxisAmount } from './formatAxisAmount';
import { PeriodColumn } from './PeriodColumn';

const PLOT_HEIGHT = 148;
const AXIS_LABEL_HEIGHT = 20;
const AMOUNT_LABEL_GAP = 12;
const AXIS_LABEL_GAP = 8;

/** The outer columns extend past the grid, so that their points are near its ends. */
const START_OVERFLOW = 22;
const END_OVERFLOW = 10;

/** Under the 8 dp at which Android's ScrollView takes over, and the 10 pt at which iOS's does. */
const DRAG_START_DISTANCE = 7;

interface SavingsChartProps {
  points: ChartPoint[];
  currency: string;
  width: number;
  selectedIndex: number;
  /** Shown over the plot when every amount is zero. */
  emptyMessage: string;
  onSelect: (index: number) => void;
}

/** Each period is a radio button whose label states its figures: the chart's text equivalent. */
export function SavingsChart({
  points,
  currency,
  width,
  selectedIndex,
  emptyMessage,
  onSelect,
}: SavingsChartProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { locale } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [isDragging, setIsDragging] = useState(false);
  const fontSize = TEXT_STYLES.footnote.fontSize * Math.min(fontScale, MAX_BAR_FONT_SCALE);

  const amounts = points.map(point => point.amountMinor);
  const getY = createAmountScale(amounts, PLOT_HEIGHT);
  const ticks = listAmountTicks(amounts).map(amountMinor => ({
    label: formatAxisAmount(amountMinor, currency, locale),
    y: getY(amountMinor),
  }));
  const amountLabels = ticks.map(tick => tick.label);
  const amountLabelWidth = estimateMaxWidth(amountLabels, fontSize) + AMOUNT_LABEL_GAP;
  const plotWidth = width - amountLabelWidth + START_OVERFLOW + END_OVERFLOW;
  const axisLabels = points.map(point => point.axisLabel);
  const axisLabelWidth = estimateMaxWidth(axisLabels, fontSize) + AXIS_LABEL_GAP;
  const labelStep = Math.ceil((axisLabelWidth * points.length) / plotWidth);

  // A drag that starts vertically fails this gesture and scrolls the screen instead.
  const panGesture = usePanGesture({
    testID: 'savings-chart-pan',
    runOnJS: true,
    activeOffsetX: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    failOffsetY: [-DRAG_START_DISTANCE, DRAG_START_DISTANCE],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ x }) => onSelect(Math.round(createIndexScale(points.length, plotWidth).invert(x))),
    // A mouse release is also a press on the column where the drag began, which must be ignored.
    onDeactivate: () => requestAnimationFrame(() => setIsDragging(false)),
  });

  return (
    <View style={styles.chart}>
      <View style={[styles.background, { width }]}>
        <AmountAxis ticks={ticks} labelWidth={amountLabelWidth} />
        {amounts.every(amount => amount === 0) && (
          <AppText variant="caption" color="textMuted" isCentered>
            {emptyMessage}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <ChartLine
          key={amounts.join()}
          amounts={amounts}
          selectedIndex={selectedIndex}
          width={plotWidth}
          height={PLOT_HEIGHT}
        />
      </View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label={t('chart.label')}
          style={[styles.columns, { width: plotWidth }]}
        >
          {points.map((point, index) => (
            <PeriodColumn
              key={point.startMs}
              point={point}
              isSelected={index === selectedIndex}
              hasLabel={(points.length - 1 - index) % labelStep === 0}
              onPress={isDragging ? undefined : () => onSelect(index)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginEnd: -END_OVERFLOW, alignItems: 'flex-end' },
  background: { position: 'absolute', left: 0, height: PLOT_HEIGHT, justifyContent: 'center' },
  line: { position: 'absolute', right: 0 },
  columns: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT, flexDirection: 'row' },
});

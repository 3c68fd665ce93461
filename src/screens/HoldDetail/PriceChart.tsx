import { scaleLinear } from 'd3-scale';
import { area, curveStepAfter, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { TimedPrice } from '../../domain/priceCheck/pricePoint';
import { useContentWidth } from '../../libs/hooks/useContentWidth';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { SPLIT_ROW_STYLE, useColors } from '../../libs/theme';

const CHART_HEIGHT = 68;
const DOT_RADIUS = 5;
const LOWEST_PRICE_HEIGHT = 22;
/** The last price continues for this width, so that a change at the latest check shows as a step. */
const TAIL_WIDTH = 32;

interface PriceChartProps {
  history: [TimedPrice, ...TimedPrice[]];
  currency: string;
}

export function PriceChart({ history, currency }: PriceChartProps): ReactElement {
  const { t } = useTranslation('holdDetail');
  const colors = useColors();
  const { formatAmount, formatDate, formatDay } = useFormatter();
  const width = useContentWidth();

  const [first] = history;
  const last = history.at(-1) ?? first;
  const prices = history.map(({ price }) => price);
  const getX = scaleLinear([first.checkedAt, last.checkedAt], [0, width - TAIL_WIDTH]).clamp(true);
  const getY = scaleLinear(
    [Math.min(...prices), Math.max(...prices)],
    [CHART_HEIGHT - LOWEST_PRICE_HEIGHT, DOT_RADIUS],
  );
  const [endX, endY] = [width - DOT_RADIUS, getY(last.price)];
  const points: [number, number][] = [
    [0, getY(first.price)],
    ...history.map(({ price, checkedAt }): [number, number] => [getX(checkedAt), getY(price)]),
    [endX, endY],
  ];
  const descriptions = history.map(({ price, checkedAt }) =>
    t('price.chartPoint', { price: formatAmount(price, currency), date: formatDate(checkedAt) }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('price.chart', { prices: descriptions.join(', ') })}
      style={styles.chart}
    >
      <View style={styles.labels}>
        <AppText variant="footnote" color="textMuted">
          {formatAmount(first.price, currency)}
        </AppText>
        <AppText variant="footnote" weight="semibold">
          {formatAmount(last.price, currency)}
        </AppText>
      </View>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path
          d={area().curve(curveStepAfter).y0(CHART_HEIGHT)(points) ?? ''}
          fill={colors.surface}
        />
        <Path
          d={line().curve(curveStepAfter)(points) ?? ''}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={endX} cy={endY} r={DOT_RADIUS} fill={colors.accent} />
      </Svg>
      <View style={styles.labels}>
        {[first, last].map(({ checkedAt }, index) => (
          <AppText key={index} variant="footnote" color="textMuted">
            {formatDay(checkedAt)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  labels: SPLIT_ROW_STYLE,
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LargeAmount } from '../../components/LargeAmount';
import { StatusPill } from '../../components/StatusPill';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../libs/theme';
import type { ChartPoint } from './chartPoint';
import { estimateMaxWidth } from './estimateMaxWidth';

const MAX_AMOUNT_FONT_SIZE = 40;
/** The mean over an amount's characters, of which the symbol and the decimals are smaller. */
const MIN_MEAN_AMOUNT_FONT_SIZE = 26;
const PILL_PADDING_AND_GAP = 32;

interface PeriodHeadlineProps {
  selectedPoint: ChartPoint;
  /** The layout fits all of them, so the chart below does not move during a drag. */
  points: ChartPoint[];
  currency: string;
  width: number;
}

export function PeriodHeadline({
  selectedPoint,
  points,
  currency,
  width,
}: PeriodHeadlineProps): ReactElement {
  const { headline, amountMinor, changeMinor, changeText } = selectedPoint;
  const pillFontSize = TEXT_STYLES.caption.fontSize * useWindowDimensions().fontScale;
  const changeTexts = points.map(point => point.changeText);
  const amountTexts = points.map(point => point.amountText);
  const inlineWidth = width - estimateMaxWidth(changeTexts, pillFontSize) - PILL_PADDING_AND_GAP;
  const isInline = estimateMaxWidth(amountTexts, MIN_MEAN_AMOUNT_FONT_SIZE) <= inlineWidth;
  return (
    <View style={styles.headline}>
      <AppText
        aria-hidden
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {headline}
      </AppText>
      <View style={isInline ? styles.inline : styles.stacked}>
        <LargeAmount
          amountMinor={amountMinor}
          currency={currency}
          label={headline}
          maxFontSize={MAX_AMOUNT_FONT_SIZE}
          maxWidth={isInline ? inlineWidth : width}
        />
        <StatusPill label={changeText} tone={changeMinor > 0 ? 'success' : 'neutral'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: 14, paddingBottom: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stacked: { alignItems: 'flex-start' },
});

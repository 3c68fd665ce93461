import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { MAX_BAR_FONT_SCALE, useColors } from '../../libs/theme';

const LABEL_HEIGHT = 24;

interface AmountAxisProps {
  ticks: { label: string; y: number }[];
  labelWidth: number;
}

/** The amount labels and their grid lines, behind the chart's line. */
export function AmountAxis({ ticks, labelWidth }: AmountAxisProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {ticks.map(({ label, y }) => (
          <Line
            key={label}
            x1={labelWidth}
            x2="100%"
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray={[3, 4]}
          />
        ))}
      </Svg>
      {ticks.map(({ label, y }) => (
        <View key={label} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
          <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MAX_BAR_FONT_SCALE } from '../../libs/theme';
import type { ChartPoint } from './chartPoint';

interface PeriodColumnProps {
  point: ChartPoint;
  isSelected: boolean;
  hasLabel: boolean;
  onPress?: () => void;
}

export function PeriodColumn({
  point,
  isSelected,
  hasLabel,
  onPress,
}: PeriodColumnProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { headline, amountText, changeText } = point;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('chart.point', { label: headline, amount: amountText, change: changeText })}
      onPress={onPress}
      style={styles.column}
    >
      {hasLabel && (
        <View style={styles.columnLabel}>
          <AppText
            variant="footnote"
            weight={isSelected ? 'semibold' : 'regular'}
            color={isSelected ? 'textPrimary' : 'textMuted'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered
          >
            {point.axisLabel}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  // Wider than its column, whose neighbors have no label when it needs the room.
  columnLabel: { width: 100, pointerEvents: 'none' },
});

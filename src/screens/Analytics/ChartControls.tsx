import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { PERIOD_UNITS, type PeriodUnit } from '../../domain/analytics/periods';
import { SERIES_MODES, type SeriesMode } from '../../domain/analytics/savingsSeries';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, PILL_RADIUS, useColors } from '../../libs/theme';

interface ChartControlsProps {
  unit: PeriodUnit;
  mode: SeriesMode;
  onSelectUnit: (unit: PeriodUnit) => void;
  onSelectMode: (mode: SeriesMode) => void;
}

export function ChartControls({
  unit,
  mode,
  onSelectUnit,
  onSelectMode,
}: ChartControlsProps): ReactElement {
  const { t } = useTranslation('analytics');
  const colors = useColors();
  return (
    <View style={styles.controls}>
      <View style={styles.tabs}>
        <UnderlineTabs
          tabs={PERIOD_UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
          selectedValue={unit}
          onSelect={onSelectUnit}
        />
      </View>
      <View role="radiogroup" style={[styles.modes, { borderColor: colors.border }]}>
        {SERIES_MODES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === mode}
            aria-label={t(`modeDescriptions.${value === 'perPeriod' ? unit : value}`)}
            onPress={() => onSelectMode(value)}
            style={styles.touchArea}
          >
            <View
              style={[
                styles.mode,
                value === mode && { backgroundColor: colors.surface, borderColor: colors.border },
              ]}
            >
              <AppText
                variant="caption"
                weight="semibold"
                color={value === mode ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t(`modes.${value}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap' },
  tabs: { flexGrow: 1 },
  modes: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', borderBottomWidth: 1 },
  touchArea: { minHeight: MIN_TOUCH_SIZE, marginBottom: -1, justifyContent: 'center' },
  mode: {
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});

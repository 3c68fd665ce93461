import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../libs/hooks/useIsNarrowWindow';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, useColors } from '../libs/theme';
import { AppText } from './AppText';
import { TAB_ROLE } from './tabRole';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlineTabsProps<Value>): ReactElement {
  const colors = useColors();
  const gap = useIsNarrowWindow() ? 10 : 20;
  return (
    <View role="tablist" style={[styles.list, { gap, borderColor: colors.border }]}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && { borderColor: colors.textPrimary }]}
          >
            <AppText
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'textPrimary' : 'textMuted'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -1,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_PILL_FONT_SCALE, MIN_TOUCH_SIZE, PILL_RADIUS, useColors } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a group. Without it, the chip is a small button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const colors = useColors();
  const textColor = isSelected ? 'background' : 'textPrimary';
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.touchArea, style]}
    >
      <View
        style={[
          styles.chip,
          isOption && styles.option,
          { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={textColor} />}
        <AppText
          variant="caption"
          weight="semibold"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 32,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  option: { minHeight: 38 },
  label: { flexShrink: 1 },
});

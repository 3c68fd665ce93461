import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  BUTTON_HEIGHT,
  MAX_PILL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  useColors,
  type ColorName,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PlusBadge } from './PlusBadge';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'background', fill: 'textPrimary' },
  secondary: { text: 'textPrimary' },
  danger: { text: 'background', fill: 'danger' },
  text: { text: 'textPrimary' },
  dangerText: { text: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  accessibilityLabel?: string;
  hasPlusBadge?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  hasPlusBadge = false,
  isCompact = variant === 'text' || variant === 'dangerText',
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { text, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={hasPlusBadge ? t('needsPlus') : undefined}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'secondary' && [styles.outlined, { borderColor: colors[text] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={text} />}
      <AppText
        weight="semibold"
        color={text}
        isCentered
        maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasPlusBadge && <PlusBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});

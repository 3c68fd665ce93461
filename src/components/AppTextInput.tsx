import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { DARK_COLORS, MAX_FONT_SCALES, TEXT_STYLES, useColors } from '../libs/theme';

const SELECTION_ALPHA_HEX = '55';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput in the theme's type and colors, without a frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES.body}
      placeholderTextColor={colors.textMuted}
      // iOS makes the selection translucent by itself.
      selectionColor={
        Platform.OS === 'android' ? colors.accent + SELECTION_ALPHA_HEX : colors.accent
      }
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={colors === DARK_COLORS ? 'dark' : 'light'}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName } from '../libs/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

/** A small inline action in a header, banner or bar. */
export function TextButton({
  label,
  onPress,
  color = 'accentText',
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

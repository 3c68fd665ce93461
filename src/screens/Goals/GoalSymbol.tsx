import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useColors, type ColorName } from '../../libs/theme';

interface GoalSymbolProps {
  emoji: string | null;
  size: number;
  fill?: ColorName;
}

/** A goal's emoji on a disc, or a flag when it has none. */
export function GoalSymbol({ emoji, size, fill = 'background' }: GoalSymbolProps): ReactElement {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.disc, shape, { backgroundColor: colors[fill] }]}>
      {emoji === null ? (
        <Icon name="flag-outline" size={size / 2} color="success" />
      ) : (
        <Text allowFontScaling={false} style={{ fontSize: size / 2, color: colors.textPrimary }}>
          {emoji}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

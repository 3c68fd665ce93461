import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hold } from '../domain/hold/hold';
import { useFormatter } from '../libs/hooks/useFormatter';
import { SPLIT_ROW_STYLE, type ColorName } from '../libs/theme';
import { AppText } from './AppText';

interface TitleAndPriceProps {
  hold: Hold;
  color?: ColorName;
  maxTitleLineCount?: number;
}

/** The price moves under the title when both do not fit on one line. */
export function TitleAndPrice({
  hold,
  color,
  maxTitleLineCount,
}: TitleAndPriceProps): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <View style={styles.line}>
      <AppText
        variant="heading"
        color={color}
        numberOfLines={maxTitleLineCount}
        style={styles.title}
      >
        {hold.title}
      </AppText>
      <AppText variant="heading" color={color}>
        {formatAmount(hold.price, hold.currency)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...SPLIT_ROW_STYLE, rowGap: 2 },
  title: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Hold } from '../domain/hold/hold';
import { useFormatter } from '../libs/hooks/useFormatter';
import { useIsLargeText } from '../libs/hooks/useIsLargeText';
import { AppText } from './AppText';
import { HoldThumbnail } from './HoldImage';
import { Touchable } from './Touchable';

const PRICE_COLORS = {
  waiting: 'textPrimary',
  ready: 'textPrimary',
  skipped: 'success',
  bought: 'textMuted',
} as const;

/** Estimated widths in points. The price moves under the title rather than squeeze it. */
const PRICE_CHARACTER_WIDTH = 9;
const MIN_TITLE_WIDTH = 110;
const MARGINS_AND_THUMBNAIL_WIDTH = 120;
const ACTION_WIDTH = 76;

interface HoldRowProps {
  hold: Hold;
  caption: string;
  /** Drawn before the caption. */
  captionIcon?: ReactNode;
  footnote?: string | null;
  /** A button of its own, before the price. */
  action?: ReactElement;
  thumbnailSize?: number;
}

/** A list row that opens Hold Detail. A skipped hold shows its price as a gain. */
export function HoldRow({
  hold,
  caption,
  captionIcon,
  footnote = null,
  action,
  thumbnailSize = 50,
}: HoldRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const openDetail = (): void => navigation.navigate('HoldDetail', { holdId: hold.id });

  const price = formatAmount(hold.price, hold.currency);
  const textWidth = width - MARGINS_AND_THUMBNAIL_WIDTH - (action ? ACTION_WIDTH : 0);
  const isPriceInline =
    !isLargeText &&
    fontScale * (MIN_TITLE_WIDTH + price.length * PRICE_CHARACTER_WIDTH) <= textWidth;
  const priceText = (
    <AppText weight="semibold" isTabular color={PRICE_COLORS[hold.status]}>
      {hold.status === 'skipped' ? `+${price}` : price}
    </AppText>
  );
  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        aria-label={[hold.title, price, caption, footnote].filter(Boolean).join(', ')}
        onPress={openDetail}
        style={[styles.row, styles.content, !isLargeText && styles.fill]}
      >
        {!isLargeText && <HoldThumbnail hold={hold} size={thumbnailSize} />}
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2}>
            {hold.title}
          </AppText>
          <View style={styles.captionLine}>
            {captionIcon}
            <AppText variant="caption" color="textMuted" isTabular style={styles.caption}>
              {caption}
            </AppText>
          </View>
          {!isPriceInline && priceText}
          {footnote !== null && (
            <AppText variant="footnote" color="textMuted">
              {footnote}
            </AppText>
          )}
        </View>
        {isPriceInline && !action && priceText}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
      {isPriceInline && action && <View aria-hidden>{priceText}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  content: { paddingVertical: 7 },
  action: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flexShrink: 1 },
});

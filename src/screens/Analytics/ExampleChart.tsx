import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { getMonthStart } from '../../domain/time/calendar';
import { useClockValue } from '../../libs/hooks/useClockValue';
import { useContentWidth } from '../../libs/hooks/useContentWidth';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { MAX_BAR_FONT_SCALE } from '../../libs/theme';
import { ChartLine } from './ChartLine';

/** Only the shape is shown, so it cannot be taken for the user's own savings. */
const EXAMPLE_AMOUNTS = [12, 18, 16, 29, 25, 41];
const CARD_PADDING = 8;
const MAX_CHART_HEIGHT = 180;

export function ExampleChart(): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatDateTime } = useFormatter();
  const contentWidth = useContentWidth();
  const { height } = useWindowDimensions();
  const monthStartMs = useClockValue(getMonthStart);
  const lastIndex = EXAMPLE_AMOUNTS.length - 1;
  return (
    <Card accessible role="img" aria-label={t('locked.exampleDescription')} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="textMuted">
          {t('locked.exampleTitle')}
        </AppText>
        <StatusPill label={t('locked.example')} tone="accent" />
      </View>
      <ChartLine
        amounts={EXAMPLE_AMOUNTS}
        selectedIndex={lastIndex}
        width={contentWidth - 2 * CARD_PADDING}
        height={Math.min(MAX_CHART_HEIGHT, height / 5)}
      />
      <View style={styles.months}>
        {EXAMPLE_AMOUNTS.map((_, index) => (
          <AppText
            key={index}
            variant="footnote"
            color="textMuted"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.month}
          >
            {formatDateTime(getMonthStart(monthStartMs, index - lastIndex), { month: 'short' })}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  header: {
    marginBottom: 8,
    paddingHorizontal: CARD_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
});

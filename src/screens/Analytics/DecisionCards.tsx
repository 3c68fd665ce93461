import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../libs/hooks/useIsNarrowWindow';
import type { ColorName } from '../../libs/theme';
import { SkipRateCard } from './SkipRateCard';

export function DecisionCards({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatAmount } = useFormatter();
  const { decisions, currency, unit } = analytics;
  const { skipped, bought, skipPercent, averageSkipMinor } = decisions;
  if (skipPercent === null) {
    return <MessageCard message={t(`decisions.none.${unit}`)} />;
  }
  const hasSkips = averageSkipMinor !== null;
  return (
    <View style={styles.grid}>
      <View style={styles.column}>
        <SkipRateCard skipPercent={skipPercent} decisions={decisions} />
        {hasSkips && (
          <FigureCard
            label={t('decisions.skipped')}
            value={formatAmount(skipped.amountMinor, currency)}
            color="success"
          />
        )}
      </View>
      <View style={styles.column}>
        {hasSkips && (
          <FigureCard
            label={t('decisions.averageSkip')}
            value={formatAmount(averageSkipMinor, currency)}
            fillsColumn
          />
        )}
        <FigureCard
          label={t('decisions.bought')}
          value={formatAmount(bought.amountMinor, currency)}
          fillsColumn={!hasSkips}
        />
      </View>
      {!hasSkips && <MessageCard message={t('decisions.onlyBought')} />}
    </View>
  );
}

interface FigureCardProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Grows to the height of the skip rate card beside it. */
  fillsColumn?: boolean;
}

function FigureCard({ label, value, color, fillsColumn = false }: FigureCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowWindow() && !isLargeText;
  return (
    <Card
      accessible
      aria-label={t('labelledValue', { label, value })}
      style={[styles.card, fillsColumn && styles.fillingCard]}
    >
      <AppText variant="caption" weight="semibold">
        {label}
      </AppText>
      <AppText
        variant={isCompact ? 'section' : 'heading'}
        weight="bold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Card>
  );
}

function MessageCard({ message }: { message: string }): ReactElement {
  return (
    <Card style={styles.fullWidth}>
      <AppText variant="caption" color="textMuted" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { padding: 14 },
  fillingCard: { flexGrow: 1, justifyContent: 'center' },
  fullWidth: { width: '100%' },
  column: { flexGrow: 1, flexShrink: 1, gap: 10 },
});

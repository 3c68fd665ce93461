import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { useFormatter } from '../../libs/hooks/useFormatter';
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
  const boughtFigure = (
    <Figure label={t('decisions.bought')} value={formatAmount(bought.amountMinor, currency)} />
  );
  return (
    <View style={styles.wrappingRow}>
      <SkipRateCard skipPercent={skipPercent} decisions={decisions} />
      {averageSkipMinor === null ? (
        <>
          <Card style={styles.card}>{boughtFigure}</Card>
          <MessageCard message={t('decisions.onlyBought')} />
        </>
      ) : (
        <>
          <Card style={styles.card}>
            <Figure
              label={t('decisions.averageSkip')}
              value={formatAmount(averageSkipMinor, currency)}
            />
          </Card>
          <Card style={[styles.fullWidth, styles.wrappingRow]}>
            <View style={styles.column}>
              <Figure
                label={t('decisions.skipped')}
                value={formatAmount(skipped.amountMinor, currency)}
                color="success"
              />
            </View>
            <View style={styles.column}>{boughtFigure}</View>
          </Card>
        </>
      )}
    </View>
  );
}

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('labelledValue', { label, value })}>
      <AppText variant="caption" weight="semibold">
        {label}
      </AppText>
      <AppText variant="heading" weight="bold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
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
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  fullWidth: { width: '100%' },
  column: { minWidth: '45%', flexGrow: 1, flexShrink: 1 },
});

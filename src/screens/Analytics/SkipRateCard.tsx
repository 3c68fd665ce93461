import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import type { DecisionSummary } from '../../domain/analytics/decisionSummary';
import { getNumberFormat } from '../../domain/money/numberFormats';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useIsNarrowWindow } from '../../libs/hooks/useIsNarrowWindow';

interface SkipRateCardProps {
  skipPercent: number;
  decisions: DecisionSummary;
}

export function SkipRateCard({ skipPercent, decisions }: SkipRateCardProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { formatPercent, locale } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const ringSize = isNarrow ? 48 : 58;
  const percent = formatPercent(skipPercent);
  const counts = (['skipped', 'bought'] as const).map(decision =>
    t(`decisions.counts.${decision}`, {
      value: getNumberFormat(locale).format(decisions[decision].holdCount),
    }),
  );
  return (
    <Card
      accessible
      aria-label={t('decisions.skipRateDescription', { percent, counts: counts.join(', ') })}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <ProgressRing
        progress={skipPercent / 100}
        size={ringSize}
        strokeWidth={ringSize / 10}
        color="success"
      >
        <AppText
          variant={isNarrow ? 'footnote' : 'caption'}
          weight="semibold"
          allowFontScaling={false}
        >
          {percent}
        </AppText>
      </ProgressRing>
      <View style={styles.texts}>
        <AppText variant="caption" weight="semibold">
          {t('decisions.skipRate')}
        </AppText>
        {counts.map(count => (
          <AppText key={count} variant="caption" color="textMuted">
            {count}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  narrowCard: { paddingHorizontal: 10, gap: 8 },
  texts: { flexShrink: 1 },
});

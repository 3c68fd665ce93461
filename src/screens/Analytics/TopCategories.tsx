import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getCategoryIcon } from '../../components/categoryIcons';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import type { Analytics } from '../../domain/analytics/computeAnalytics';
import { formatCategoryName } from '../../libs/format/formatNames';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { TabScreenProps } from '../../navigation/routes';

/** Keeps the bar of a small amount visible beside a very large one. */
const MIN_BAR_PERCENT = 3;

interface TopCategoriesProps {
  analytics: Analytics;
  rangeLabel: string;
}

export function TopCategories({ analytics, rangeLabel }: TopCategoriesProps): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation<TabScreenProps<'Analytics'>['navigation']>();
  const { formatAmount } = useFormatter();
  const { topCategories, currency, range } = analytics;
  const maxAmountMinor = Math.max(...topCategories.map(total => total.amountMinor));
  return (
    <View>
      <SectionHeader title={t('categories.title')} />
      {topCategories.map(({ category, amountMinor, holdCount }) => {
        const name = formatCategoryName(category);
        const amount = formatAmount(amountMinor, currency);
        const skipCount = t('categories.skipCount', { count: holdCount });
        const categoryFilter = { category, currency, ...range, rangeLabel };
        return (
          <Touchable
            key={category}
            aria-label={[name, amount, skipCount].join(', ')}
            accessibilityHint={t('categories.hint')}
            onPress={() => navigation.navigate('History', { categoryFilter })}
            style={styles.row}
          >
            <IconTile icon={getCategoryIcon(category)} />
            <View style={styles.content}>
              <View style={styles.texts}>
                <AppText variant="caption" weight="semibold" numberOfLines={1} style={styles.name}>
                  {name}
                </AppText>
                <AppText variant="caption" color="textMuted" style={styles.skipCount}>
                  {skipCount}
                </AppText>
                <AppText variant="caption" isTabular>
                  {amount}
                </AppText>
              </View>
              <ProgressBar
                percent={Math.max(MIN_BAR_PERCENT, (100 * amountMinor) / maxAmountMinor)}
                color="accent"
              />
            </View>
            <Icon name="chevron-forward" size={17} color="textMuted" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, gap: 5 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  name: { flexShrink: 1 },
  skipCount: { flexGrow: 1 },
});

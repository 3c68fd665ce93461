import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { DEFAULT_COOLDOWN_HOURS } from '../../domain/hold/cooldown';
import { FREE_TIER } from '../../domain/tier/tierRules';
import type { PaywallReason } from '../../navigation/routes';

interface PaywallHeadlineProps {
  reason: PaywallReason;
  hasBrandMark: boolean;
}

export function PaywallHeadline({ reason, hasBrandMark }: PaywallHeadlineProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  return (
    <View style={styles.headline}>
      {hasBrandMark && <BrandMark size={52} />}
      <AppText role="heading" variant="title" isCentered>
        {t('common:brand.name')}{' '}
        <AppText variant="title" color="accentText">
          {t('common:plus')}
        </AppText>
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered style={styles.reason}>
        {t(`reasons.${reason}`, {
          maxActiveHolds: FREE_TIER.maxActiveHolds,
          cooldownHours: DEFAULT_COOLDOWN_HOURS,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 8 },
  reason: { maxWidth: 300 },
});

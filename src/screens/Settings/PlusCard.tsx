import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getRowLabel } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { useAppData } from '../../libs/hooks/useAppStore';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { PILL_RADIUS } from '../../libs/theme';
import { useManageSubscription } from './useManageSubscription';

export function PlusCard(): ReactElement {
  const { t } = useTranslation('settings');
  const isPlus = useAppData(data => data.settings.isPlus);
  const openPaywall = usePaywall();
  const manageSubscription = useManageSubscription();
  const label = t(isPlus ? 'plus.activeTitle' : 'plus.freeTitle');
  const description = t(isPlus ? 'plus.activeDetail' : 'plus.freeDetail');
  return (
    <Touchable
      aria-label={getRowLabel({ label, description })}
      onPress={() => (isPlus ? manageSubscription() : openPaywall('general'))}
    >
      <Card color="accentSurface" style={styles.card}>
        <Card color="background" style={styles.brandMark}>
          <BrandMark size={32} />
        </Card>
        <View style={styles.texts}>
          <AppText weight="semibold">{label}</AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
        <Icon name="chevron-forward" size={17} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  brandMark: { padding: 6, borderRadius: PILL_RADIUS },
  texts: { flex: 1 },
});

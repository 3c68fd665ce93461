import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HoldThumbnail } from '../../components/HoldImage';
import { Touchable } from '../../components/Touchable';
import type { Hold } from '../../domain/hold/hold';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../libs/hooks/useIsNarrowWindow';

/** A longer price needs the width that the button takes, so the button moves under it. */
const MAX_INLINE_PRICE_LENGTH = 10;

export function ReadyCard({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatAmount, formatLowerPrice } = useFormatter();
  const price = formatAmount(hold.price, hold.currency);
  const isStacked = useIsLargeText() || price.length > MAX_INLINE_PRICE_LENGTH;
  const thumbnailSize = useIsNarrowWindow() ? 48 : 64;
  const lowerPrice = formatLowerPrice(hold);
  const params = { holdId: hold.id };
  return (
    <Card color="accentSurface" style={[styles.card, !isStacked && styles.row]}>
      <Touchable
        onPress={() => navigation.navigate('HoldDetail', params)}
        style={[styles.row, !isStacked && styles.fill]}
      >
        <HoldThumbnail hold={hold} size={thumbnailSize} tileColor="background" />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2}>
            {hold.title}
          </AppText>
          <AppText isTabular>{price}</AppText>
          {lowerPrice !== null && (
            <AppText variant="caption" color="textMuted">
              {lowerPrice}
            </AppText>
          )}
        </View>
      </Touchable>
      <Button
        label={t('decide')}
        accessibilityLabel={t('decideOn', { title: hold.title })}
        isCompact
        onPress={() => navigation.navigate('Decision', params)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, padding: 12, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  texts: { flex: 1, gap: 2 },
});

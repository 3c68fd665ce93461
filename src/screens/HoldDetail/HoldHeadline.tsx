import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HoldImage } from '../../components/HoldImage';
import { TitleAndPrice } from '../../components/TitleAndPrice';
import type { Hold } from '../../domain/hold/hold';
import { getDisplayHost } from '../../domain/link/parseLink';
import { formatCategoryName } from '../../libs/format/formatNames';
import { CARD_RADIUS } from '../../libs/theme';

export function HoldHeadline({ hold }: { hold: Hold }): ReactElement {
  const imageHeight = useWindowDimensions().height * 0.22;
  const labels = [
    hold.url && getDisplayHost(hold.url),
    hold.category && formatCategoryName(hold.category),
  ].filter(Boolean);
  return (
    <View style={styles.headline}>
      <HoldImage
        hold={hold}
        iconSize={imageHeight * 0.4}
        isUncropped
        style={[styles.image, { height: imageHeight }]}
      />
      {labels.length > 0 && (
        <AppText variant="label" color="textMuted">
          {labels.join(' · ')}
        </AppText>
      )}
      <TitleAndPrice hold={hold} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: 10, gap: 2 },
  image: { marginBottom: 14, borderRadius: CARD_RADIUS },
});

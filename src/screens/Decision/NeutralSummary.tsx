import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HoldThumbnail } from '../../components/HoldImage';
import { StatusPill } from '../../components/StatusPill';
import type { Hold } from '../../domain/hold/hold';
import { formatCooldown } from '../../libs/format/formatDuration';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useFormatter } from '../../libs/hooks/useFormatter';

/** Confirms "Buy it" or "Hold longer", neither of which is a failure or a triumph. */
export function NeutralSummary({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('decision');
  const { formatAmount, formatDeadline } = useFormatter();
  const imageSize = useWindowDimensions().height * 0.2;
  const outcome = hold.status === 'bought' ? 'bought' : 'extended';
  const status = t(`${outcome}.status`, {
    price: formatAmount(hold.price, hold.currency),
    duration: formatCooldown(hold.cooldownHours),
  });
  useAnnouncement(status);
  return (
    <View style={styles.summary}>
      <HoldThumbnail hold={hold} size={imageSize} style={styles.image} />
      <AppText role="heading" variant="title" isCentered>
        {t(`${outcome}.title`)}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {t(`${outcome}.message`, { deadline: formatDeadline(hold.endsAt) })}
      </AppText>
      <StatusPill
        icon={outcome === 'bought' ? 'bag-check-outline' : 'hourglass-outline'}
        label={status}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8 },
  image: { marginBottom: 12, borderRadius: 32 },
  message: { maxWidth: 300, marginBottom: 8 },
});

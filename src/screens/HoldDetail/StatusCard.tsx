import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import type { Hold, HoldStatus } from '../../domain/hold/hold';
import { useCountdown } from '../../libs/hooks/useCountdown';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { ColorName } from '../../libs/theme';

const STATUS_STYLES: Record<HoldStatus, { icon: IconName; ring: ColorName; fill: ColorName }> = {
  waiting: { icon: 'hourglass-outline', ring: 'accent', fill: 'surface' },
  ready: { icon: 'help', ring: 'accent', fill: 'accentSurface' },
  skipped: { icon: 'checkmark', ring: 'success', fill: 'successSurface' },
  bought: { icon: 'bag-check-outline', ring: 'textMuted', fill: 'surface' },
};

export function StatusCard({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('holdDetail');
  const { formatDate, formatDeadline } = useFormatter();
  const countdown = useCountdown(hold);
  const { status } = hold;
  const { icon, ring, fill } = STATUS_STYLES[status];
  const times = {
    deadline: formatDeadline(hold.endsAt),
    date: formatDate(hold.decidedAt ?? hold.endsAt),
  };
  return (
    <Card accessible color={fill} style={styles.card}>
      <ProgressRing progress={countdown.progress} size={56} strokeWidth={6} color={ring}>
        <Icon name={icon} />
      </ProgressRing>
      <View style={styles.texts}>
        <AppText variant="heading" isTabular>
          {status === 'waiting' ? countdown.text : t(`${status}.title`)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {status === 'waiting' ? t('decideAt', times) : t(`${status}.caption`, times)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
});

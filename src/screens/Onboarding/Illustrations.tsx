import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ProgressRing } from '../../components/ProgressRing';
import { HOUR_MS } from '../../domain/time/duration';
import { formatCountdown } from '../../libs/format/formatDuration';
import { PILL_RADIUS, useColors, type ColorName } from '../../libs/theme';
import { HeadphonesDrawing, SatchelDrawing, ShoeDrawing } from './ProductDrawings';

const CONTENT_SCALE = 0.77;

interface IllustrationProps {
  size: number;
}

export function CaptureIllustration({ size }: IllustrationProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <RingFrame
      size={size}
      progress={0.06}
      badge={{ label: t('cards.capture.button'), icon: 'share-outline' }}
    >
      <ShoeDrawing />
    </RingFrame>
  );
}

export function WaitIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RingFrame size={size} progress={0.68} badge={{ label: formatCountdown(23 * HOUR_MS) }}>
      <HeadphonesDrawing />
    </RingFrame>
  );
}

export function DecideIllustration({ size }: IllustrationProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <RingFrame
      size={size}
      progress={1}
      color="success"
      badge={{ label: t('cards.decide.badge'), icon: 'checkmark' }}
    >
      <SatchelDrawing />
    </RingFrame>
  );
}

export function RemindersIllustration({ size }: IllustrationProps): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <RingFrame size={size} progress={1} badge={{ label: t('cooldownEnd.title') }}>
      <IconTile icon="notifications-outline" size={size * CONTENT_SCALE} isRound />
    </RingFrame>
  );
}

export function CurrencyIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RingFrame size={size} progress={0.3} color="success">
      <IconTile icon="wallet-outline" tone="success" size={size * CONTENT_SCALE} isRound />
    </RingFrame>
  );
}

interface RingFrameProps extends IllustrationProps {
  progress: number;
  color?: ColorName;
  badge?: { label: string; icon?: IconName };
  children: ReactNode;
}

function RingFrame({ size, badge, children, ...ringProps }: RingFrameProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <ProgressRing size={size} strokeWidth={size / 21} {...ringProps}>
        <View style={{ width: size * CONTENT_SCALE, height: size * CONTENT_SCALE }}>
          {children}
        </View>
      </ProgressRing>
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors.textPrimary }]}>
          {badge.icon && <Icon name={badge.icon} size={16} color="background" />}
          <AppText variant="caption" weight="semibold" color="background" allowFontScaling={false}>
            {badge.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  badge: {
    height: 32,
    marginTop: -22,
    marginBottom: -10,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});

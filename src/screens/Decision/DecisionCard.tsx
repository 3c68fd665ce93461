import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { HoldImage } from '../../components/HoldImage';
import { TitleAndPrice } from '../../components/TitleAndPrice';
import type { Hold } from '../../domain/hold/hold';
import { getWorkTime } from '../../domain/hold/workTime';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { CARD_RADIUS, useColors } from '../../libs/theme';

const MIN_IMAGE_HEIGHT = 120;
/** Keeps white text above 4.5:1 even on a white photo. */
const SCRIM_OPACITY = 0.66;
const SCRIM_FADE_HEIGHT = 80;
const SCRIM_FADE_STOPS = [0, 0.06, 0.25, 0.56, 0.86, 1];

export function DecisionCard({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('decision');
  const { accentSurface } = useColors();
  const { formatLowerPrice } = useFormatter();
  const workTime = getWorkTime(
    hold,
    useAppData(data => data.settings.hourlyPay),
  );
  const captions = [
    workTime &&
      t(workTime.unit === 'hours' ? 'workHours' : 'workMinutes', { count: workTime.count }),
    formatLowerPrice(hold),
  ].filter(caption => caption !== null);
  const iconSize = useWindowDimensions().height * 0.13;
  const hasPhoto = hold.imagePath !== null;
  const textColor = hasPhoto ? 'white' : 'textPrimary';
  return (
    <View style={[styles.card, hasPhoto ? styles.photoCard : { backgroundColor: accentSurface }]}>
      <HoldImage
        hold={hold}
        iconSize={iconSize}
        isUncropped
        style={hasPhoto ? styles.photo : styles.tile}
      />
      <View style={styles.caption}>
        {hasPhoto && <Scrim />}
        <TitleAndPrice hold={hold} color={textColor} maxTitleLineCount={2} />
        {captions.map(caption => (
          <AppText key={caption} variant="caption" color={textColor}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Solid behind the text, however tall that is, and fading out above it. */
function Scrim(): ReactElement {
  const { scrim } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden needsOffscreenAlphaCompositing style={styles.scrim}>
      <Svg width="100%" height={SCRIM_FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_FADE_STOPS.map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / (SCRIM_FADE_STOPS.length - 1)}
                stopColor={scrim}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.solidScrim, { backgroundColor: scrim }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  photoCard: { paddingTop: MIN_IMAGE_HEIGHT },
  tile: { flexGrow: 1, minHeight: MIN_IMAGE_HEIGHT },
  photo: { position: 'absolute', inset: 0, paddingBottom: 56, borderRadius: CARD_RADIUS },
  caption: { paddingHorizontal: 18, paddingBottom: 16, gap: 2 },
  scrim: {
    position: 'absolute',
    top: -SCRIM_FADE_HEIGHT,
    bottom: 0,
    left: 0,
    right: 0,
    opacity: SCRIM_OPACITY,
  },
  solidScrim: { flex: 1, marginTop: -1 },
});

import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import type { Clock } from '../../src/services/clock.service';

const STATUS_ICONS = ['cellular', 'wifi', 'battery-full'] as const;
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { hour: 'numeric', minute: '2-digit' });

interface SystemBarsProps {
  clock: Clock;
  insets: { top: number; bottom: number };
}

/** Draws a status bar with the simulated time, and a home indicator on a phone that has one. */
export function SystemBars({ clock, insets }: SystemBarsProps): ReactElement {
  const time = useSyncExternalStore(clock.onTick, () => TIME_FORMAT.format(clock.getNowMs()));
  const hasNotch = insets.bottom > 0;
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <AppText
          variant={hasNotch ? 'body' : 'footnote'}
          weight="semibold"
          color="white"
          allowFontScaling={false}
          style={styles.time}
        >
          {time}
        </AppText>
        {STATUS_ICONS.map(name => (
          <Icon key={name} name={name} size={hasNotch ? 18 : 13} color="white" />
        ))}
      </View>
      {hasNotch && <View style={styles.homeIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The blend mode inverts what is behind the bars, so they follow the app's appearance setting.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none', mixBlendMode: 'difference' },
  statusBar: {
    paddingTop: 6,
    paddingHorizontal: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  time: { flex: 1 },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    backgroundColor: 'white',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { BrandMark } from '../../src/components/BrandMark';
import { IconButton } from '../../src/components/IconButton';
import { Touchable } from '../../src/components/Touchable';
import { i18n } from '../../src/libs/i18n/i18n';
import { LIGHT_COLORS, MIN_TOUCH_SIZE } from '../../src/libs/theme';
import type { FakeNotifier } from '../../test/support/fakeNotifier';
import type { FakeDevice } from '../fakes/fakeDevice';

const BANNER_MARGIN = 6;
const BANNER_HEIGHT = 68;
export const BANNER_BOTTOM_Y = BANNER_MARGIN + BANNER_HEIGHT;

interface NotificationBannerProps {
  device: FakeDevice;
  notifier: FakeNotifier;
}

/** Shows the latest delivered notification over the status bar. */
export function NotificationBanner({
  device,
  notifier,
}: NotificationBannerProps): ReactElement | null {
  const notification = useStore(device, state => state.deliveredNotifications.at(-1));
  if (notification === undefined) {
    return null;
  }
  const textProps = { variant: 'footnote', allowFontScaling: false } as const;
  return (
    <View role="status" aria-label="Notification" style={styles.banner}>
      <BrandMark size={30} />
      <Touchable onPress={() => notifier.pressNotification(notification)} style={styles.texts}>
        <AppText {...textProps} weight="semibold">
          {notification.title}
        </AppText>
        <AppText {...textProps} numberOfLines={2}>
          {notification.body}
        </AppText>
      </Touchable>
      {notification.kind === 'cooldownEnd' && (
        <Touchable
          aria-label="Notification action"
          onPress={() => notifier.pressSkipAction(notification)}
          style={styles.action}
        >
          <AppText {...textProps} weight="semibold" color="accentText">
            {i18n.t('notifications:skipAction')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        size={16}
        label="Clear notification"
        onPress={() => notifier.cancel(notification.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: BANNER_MARGIN,
    left: BANNER_MARGIN,
    right: BANNER_MARGIN,
    height: BANNER_HEIGHT,
    paddingStart: 14,
    borderRadius: 28,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.18)',
  },
  texts: { flex: 1, height: '100%', marginHorizontal: 10, justifyContent: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE, height: '100%', justifyContent: 'center' },
});

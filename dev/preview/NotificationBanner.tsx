import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/AppText';
import { BrandMark } from '../../src/components/BrandMark';
import { IconButton } from '../../src/components/IconButton';
import { Touchable } from '../../src/components/Touchable';
import { i18n } from '../../src/libs/i18n/i18n';
import { LIGHT_COLORS } from '../../src/libs/theme';
import type { FakeNotifier } from '../../test/support/fakeNotifier';
import type { FakeDevice } from '../fakes/fakeDevice';

interface NotificationBannerProps {
  device: FakeDevice;
  notifier: FakeNotifier;
}

/** Shows the latest delivered notification over the status bar area, clear of the app's header. */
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
      <BrandMark size={24} />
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
    top: 6,
    left: 10,
    right: 10,
    paddingStart: 12,
    borderRadius: 22,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  texts: { flex: 1, marginHorizontal: 8 },
});

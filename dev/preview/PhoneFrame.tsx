import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { FakeServices } from '../fakes/fakeServices';
import { BANNER_BOTTOM_Y, NotificationBanner } from './NotificationBanner';
import { SystemBars } from './SystemBars';

const NOTCH_INSETS = { top: 50, bottom: 24, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 780;

/** Stands in for what the system draws around the app: safe areas, bars and notification banners. */
export function createPhoneFrame(
  device: FakeDevice,
  services: FakeServices,
): ComponentType<{ children: ReactNode }> {
  return function PhoneFrame({ children }): ReactElement {
    const { width, height } = useWindowDimensions();
    const insets = height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCH_INSETS : HOME_BUTTON_INSETS;
    // Unlike a real banner, this one stays until it is used, so it must not cover the app's header.
    const hasBanner = useStore(device, state => state.deliveredNotifications.length > 0);
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: BANNER_BOTTOM_Y } : insets}>
          <View style={styles.frame}>
            {children}
            <SystemBars clock={services.clock} insets={insets} />
            <NotificationBanner device={device} notifier={services.notifier} />
          </View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

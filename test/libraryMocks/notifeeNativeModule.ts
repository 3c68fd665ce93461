import { NativeModules } from 'react-native';

// Notifee's own Jest mock skips its validators. Mocking only the native module keeps them.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 33,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn().mockResolvedValue(undefined),
  setNotificationCategories: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  getDisplayedNotifications: jest.fn().mockResolvedValue([]),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getChannel: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn().mockResolvedValue({}),
};

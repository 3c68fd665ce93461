import { hide } from 'react-native-bootsplash';
import { createSplashScreen } from './createSplashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', () => {
  createSplashScreen().hide();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});

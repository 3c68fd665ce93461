import { Appearance } from 'react-native';
import { createNativeAppearance } from './createNativeAppearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the %s appearance as the color scheme %s', (appearance, colorScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  createNativeAppearance().setAppearance(appearance);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(colorScheme);
});

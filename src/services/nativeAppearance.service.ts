import type { Appearance } from '../domain/settings/settings';

/** The color scheme of what the system draws for the app: pickers, share sheets, the keyboard. */
export interface NativeAppearance {
  setAppearance(appearance: Appearance): void;
}

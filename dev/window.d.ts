import type { DevControls } from './devControls';

declare global {
  interface Window {
    devControls?: DevControls;
  }
}

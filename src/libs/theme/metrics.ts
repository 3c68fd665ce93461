export const SCREEN_MARGIN = 20;
export const FIELD_RADIUS = 12;
export const CARD_RADIUS = 20;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 54;
export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const NARROW_WINDOW_WIDTH = 360;

export const TRANSITION_DURATION_MS = 220;
export const FILL_DURATION_MS = 700;

export const SCREEN_MARGIN = 20;
export const FIELD_RADIUS = 12;
export const CARD_RADIUS = 20;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 54;
export const HEADER_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;

export const TRANSITION_DURATION_MS = 220;
export const FILL_DURATION_MS = 700;

/** Two items at the ends of a row. The second moves under the first when both do not fit. */
export const SPLIT_ROW_STYLE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: 12,
} as const;

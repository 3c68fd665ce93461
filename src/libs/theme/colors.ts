export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F6F4F1',
  textPrimary: '#26231F',
  textMuted: '#6B655E',
  border: '#E6E2DC',
  accent: '#DD6B0A',
  accentText: '#A84D06',
  accentSurface: '#FFEEDC',
  success: '#16794C',
  successSurface: '#E2F4EA',
  danger: '#C0362C',
  switchTrack: '#968F86',
  /** Text on a scrim, and switch thumbs: the same in both schemes. */
  white: '#FFFFFF',
  scrim: '#0E0D0C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#191816',
  surface: '#262421',
  textPrimary: '#F5F2EE',
  textMuted: '#A9A29A',
  border: '#3A3733',
  accent: '#FF9A3D',
  accentText: '#FFB066',
  accentSurface: '#3A2714',
  success: '#5FD39A',
  successSurface: '#173326',
  danger: '#FF8A80',
  switchTrack: '#77716A',
  scrim: '#000000',
};

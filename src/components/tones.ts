import type { ColorName } from '../libs/theme';

export type Tone = 'neutral' | 'accent' | 'success';

export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'textMuted', fill: 'surface' },
  accent: { text: 'accentText', fill: 'accentSurface' },
  success: { text: 'success', fill: 'successSurface' },
};

export interface ScreenshotOptions {
  scenario: string;
  locale?: string;
  textScale?: string;
}

export const FIRST_RUN = { scenario: 'first-run' };
export const NO_HOLDS = { scenario: 'no-holds' };
export const FREE = { scenario: 'free' };
export const PLUS = { scenario: 'plus' };
export const PLUS_EXPIRED = { scenario: 'plus-expired' };
export const EDGE_CASES = { scenario: 'edge-cases' };
export const LARGE_DATASET = { scenario: 'large-dataset' };
export const FREE_LARGE_TEXT = { ...FREE, textScale: '2' };
export const PLUS_LARGE_TEXT = { ...PLUS, textScale: '2' };

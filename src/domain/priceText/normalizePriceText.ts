import { normalizeNumericText } from '../money/normalizeNumericText';

const SPACED_FRACTION = /(\d) ?([.,]) ?(\d{2})(?![\d%]|[.,]\d)/g;
const FRACTION_AFTER_EURO_SIGN = /(\d) ?€ ?(\d{2})(?![\d.,]| ?[%€])/g;
const MISSING_INTEGER = /(^|[$£€ ])\.(?=\d{2}\b)/g;

/** Also rejoins the fractions that shops style separately: "119. 95", "35€99" and "$.75". */
export function normalizePriceText(text: string): string {
  return normalizeNumericText(text)
    .replace(SPACED_FRACTION, '$1$2$3')
    .replace(FRACTION_AFTER_EURO_SIGN, '$1,$2 €')
    .replace(MISSING_INTEGER, (_, prefix: string) => `${prefix}0.`);
}

const MONTHS_PER_YEAR = 12;

/** Compares with twelve monthly payments. Rounds down, and returns null below 1%. */
export function getYearlySavingPercent(
  monthlyPriceMicros: number,
  yearlyPriceMicros: number,
): number | null {
  const fullPriceMicros = monthlyPriceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor(((fullPriceMicros - yearlyPriceMicros) * 100) / fullPriceMicros);
  return percent >= 1 ? percent : null;
}

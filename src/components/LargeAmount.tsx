import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { formatAmountParts } from '../domain/money/formatAmount';
import { useContentWidth } from '../libs/hooks/useContentWidth';
import { useFormatter } from '../libs/hooks/useFormatter';
import { AMOUNT_FONT_SIZE, FONT_FAMILIES, useColors } from '../libs/theme';

/** The symbol and the decimals, relative to the integer. */
export const MINOR_PART_SCALE = 0.56;

/** The width of a digit of Inter Bold, in em. */
export const DIGIT_WIDTH_EM = 0.64;

interface LargeAmountProps {
  amountMinor: number;
  currency: string;
  /** Screen readers say `label: amount`. */
  label: string;
  /** What is drawn while the amount counts up. Screen readers always get `amountMinor`. */
  displayedAmountMinor?: number;
  maxFontSize?: number;
  /** The type shrinks to fit this width. The default is the screen between its margins. */
  maxWidth?: number;
}

export function LargeAmount({
  amountMinor,
  currency,
  label,
  displayedAmountMinor = amountMinor,
  maxFontSize = AMOUNT_FONT_SIZE,
  maxWidth,
}: LargeAmountProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { locale, formatAmount } = useFormatter();
  const contentWidth = useContentWidth();

  const { prefix, integer, fraction, suffix } = formatAmountParts(
    displayedAmountMinor,
    currency,
    locale,
  );
  const widthEm =
    DIGIT_WIDTH_EM * (integer.length + MINOR_PART_SCALE * (prefix + fraction + suffix).length);
  const fontSize = Math.min(maxFontSize, (maxWidth ?? contentWidth) / widthEm);
  const integerStyle = {
    fontFamily: FONT_FAMILIES.bold,
    fontSize,
    lineHeight: maxFontSize * 1.2,
    letterSpacing: fontSize * -0.03,
    color: colors.textPrimary,
  };
  const minorPartStyle = {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: fontSize * MINOR_PART_SCALE,
    letterSpacing: 0,
    color: colors.textMuted,
  };
  return (
    <Text
      aria-label={t('labelledValue', { label, value: formatAmount(amountMinor, currency) })}
      allowFontScaling={false}
      numberOfLines={1}
      style={integerStyle}
    >
      <Text style={minorPartStyle}>{prefix}</Text>
      {integer}
      <Text style={minorPartStyle}>{fraction + suffix}</Text>
    </Text>
  );
}

import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, Text, View, type TextInput } from 'react-native';
import { getCurrency } from '../domain/money/currency';
import { formatAmountParts } from '../domain/money/formatAmount';
import { normalizeNumericText } from '../domain/money/normalizeNumericText';
import { parsePriceInput } from '../domain/money/parsePriceInput';
import { useContentWidth } from '../libs/hooks/useContentWidth';
import { useFormatter } from '../libs/hooks/useFormatter';
import { AMOUNT_FONT_SIZE, FONT_FAMILIES, useColors } from '../libs/theme';
import { AppTextInput } from './AppTextInput';
import { DIGIT_WIDTH_EM, LargeAmount, MINOR_PART_SCALE } from './LargeAmount';

const MIN_FONT_SIZE = AMOUNT_FONT_SIZE / 3;
const NUMBER_WITHOUT_SYMBOL = /^[\d.,' ]{0,16}$/;

interface AmountInputProps {
  label: string;
  text: string;
  currency: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  inputRef?: Ref<TextInput>;
  autoFocus?: boolean;
}

/**
 * Shows the text as typed while it is focused or invalid. Otherwise the formatted amount covers it
 * in the screen's background color: iOS sends no touches to a transparent input, and Android's
 * high contrast text overrides a transparent text color.
 */
export function AmountInput({
  label,
  text,
  currency,
  inputRef,
  onFocusChange,
  ...inputProps
}: AmountInputProps): ReactElement {
  const colors = useColors();
  const { locale } = useFormatter();
  const availableWidth = useContentWidth();
  const [isFocused, setIsFocused] = useState(false);
  const amount = parsePriceInput(text, currency, locale);
  const isFormatted = !isFocused && (amount.ok || text === '');
  const { prefix, integer: zero, suffix } = formatAmountParts(0, currency, locale);
  // The digits are centered, so both sides need room for the symbol.
  const widthEm = DIGIT_WIDTH_EM * (text.length + 2 * MINOR_PART_SCALE * (prefix + suffix).length);
  const fontSize = Math.min(AMOUNT_FONT_SIZE, Math.max(MIN_FONT_SIZE, availableWidth / widthEm));

  function changeFocus(isNowFocused: boolean): void {
    setIsFocused(isNowFocused);
    onFocusChange?.(isNowFocused);
  }

  return (
    <View>
      {!isFormatted && NUMBER_WITHOUT_SYMBOL.test(normalizeNumericText(text)) && (
        <Affixes
          text={text}
          prefix={prefix}
          suffix={suffix}
          placeholder={zero}
          fontSize={fontSize}
        />
      )}
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={getCurrency(currency).name}
        value={text}
        inputMode="decimal"
        allowFontScaling={false}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.digits, styles.input, { fontSize }]}
        {...inputProps}
      />
      {isFormatted && (
        <View aria-hidden style={[styles.layer, { backgroundColor: colors.background }]}>
          <View style={!amount.ok && styles.placeholder}>
            <LargeAmount
              label={label}
              amountMinor={amount.ok ? amount.amountMinor : 0}
              currency={currency}
            />
          </View>
        </View>
      )}
    </View>
  );
}

interface AffixesProps {
  text: string;
  prefix: string;
  suffix: string;
  placeholder: string;
  fontSize: number;
}

/** Draws the symbol and the placeholder around an invisible copy of the input's centered text. */
function Affixes({ text, prefix, suffix, placeholder, fontSize }: AffixesProps): ReactElement {
  const { textMuted: color } = useColors();
  const digitStyle = [styles.digits, { fontSize }];
  const symbolStyle = [styles.symbol, { color, fontSize: fontSize * MINOR_PART_SCALE }];
  const textProps = { allowFontScaling: false, numberOfLines: 1, ellipsizeMode: 'clip' } as const;
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.affixes}>
        <Text {...textProps} style={[symbolStyle, styles.prefix]}>
          {prefix}
        </Text>
        <Text {...textProps} style={[digitStyle, styles.spacer]}>
          {text}
        </Text>
        <Text {...textProps} style={symbolStyle}>
          {text === '' && <Text style={digitStyle}>{placeholder}</Text>}
          {suffix}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  placeholder: { opacity: 0.7 },
  input: { height: 72, textAlign: 'center' },
  digits: { fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
  affixes: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  symbol: { flex: 1, fontFamily: FONT_FAMILIES.semibold },
  prefix: { textAlign: 'right' },
  spacer: { opacity: 0 },
});

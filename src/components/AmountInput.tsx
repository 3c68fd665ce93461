import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { parsePriceInput } from '../domain/money/parsePriceInput';
import { useFormatter } from '../libs/hooks/useFormatter';
import { AMOUNT_FONT_SIZE, FONT_FAMILIES, SCREEN_MARGIN } from '../libs/theme';
import { AppTextInput } from './AppTextInput';
import { DIGIT_WIDTH_EM, LargeAmount } from './LargeAmount';

interface AmountInputProps {
  label: string;
  text: string;
  currency: string;
  onChangeText: (text: string) => void;
  inputRef?: Ref<TextInput>;
  autoFocus?: boolean;
}

/** Shows the text as typed while it is focused or invalid, and as a formatted amount otherwise. */
export function AmountInput({
  label,
  text,
  currency,
  inputRef,
  ...inputProps
}: AmountInputProps): ReactElement {
  const { locale } = useFormatter();
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const [isFocused, setIsFocused] = useState(false);
  const amount = parsePriceInput(text, currency, locale);
  const isFormatted = !isFocused && (amount.ok || text === '');
  const fontSize = Math.min(
    AMOUNT_FONT_SIZE,
    Math.max(AMOUNT_FONT_SIZE / 3, availableWidth / (DIGIT_WIDTH_EM * (text.length + 1))),
  );
  return (
    <View>
      {isFormatted && (
        <View aria-hidden style={[styles.formatted, !amount.ok && styles.placeholder]}>
          <LargeAmount
            label={label}
            amountMinor={amount.ok ? amount.amountMinor : 0}
            currency={currency}
          />
        </View>
      )}
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        value={text}
        placeholder={isFocused ? '0' : undefined}
        inputMode="decimal"
        allowFontScaling={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { fontSize }, isFormatted && styles.hiddenText]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  formatted: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  placeholder: { opacity: 0.6 },
  input: { height: 72, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
  // Android treats a fully transparent text color as unset.
  hiddenText: { color: '#80808001' },
});

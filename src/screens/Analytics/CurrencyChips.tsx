import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';

interface CurrencyChipsProps {
  currencies: string[];
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

export function CurrencyChips({
  currencies,
  selectedCurrency,
  onSelect,
}: CurrencyChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('currency.title')} style={styles.chips}>
      {currencies.map(currency => (
        <Chip
          key={currency}
          label={currency}
          isSelected={currency === selectedCurrency}
          onPress={() => onSelect(currency)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: 10, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

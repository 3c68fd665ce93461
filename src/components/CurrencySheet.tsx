import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { searchCurrencies } from '../domain/money/searchCurrencies';
import { SCREEN_MARGIN } from '../libs/theme';
import { AppText } from './AppText';
import { BottomInset } from './BottomInset';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface CurrencyListProps {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

/** Closes itself when a currency is selected. */
export function CurrencySheet({
  selectedCurrency,
  onSelect,
  ...sheetProps
}: CurrencyListProps & SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();

  function selectCurrency(currency: string): void {
    sheetProps.onClose();
    onSelect(currency);
  }

  return (
    <Sheet title={t('currency.title')} isFullHeight {...sheetProps}>
      <CurrencyList selectedCurrency={selectedCurrency} onSelect={selectCurrency} />
    </Sheet>
  );
}

function CurrencyList({ selectedCurrency, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.margins}>
        <SearchField label={t('currency.search')} query={query} onChange={setQuery} />
      </View>
      <FlatList
        data={searchCurrencies(query, selectedCurrency)}
        keyExtractor={currency => currency.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={styles.margins}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={name}
            value={code}
            isSelected={code === selectedCurrency}
            onPress={() => onSelect(code)}
          />
        )}
        ListFooterComponent={BottomInset}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.noMatch}>
            {t('currency.noMatch')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  noMatch: { marginTop: 32 },
});

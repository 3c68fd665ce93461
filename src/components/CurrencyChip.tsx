import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetVisibility } from '../libs/hooks/useSheetVisibility';
import { Chip } from './Chip';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyChipProps {
  currency: string;
  onChange: (currency: string) => void;
}

/** Shows the currency of a form, and opens the picker. */
export function CurrencyChip({ currency, onChange }: CurrencyChipProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheetVisibility();
  return (
    <>
      <Chip
        label={currency}
        accessibilityLabel={t('labelledValue', { label: t('currency.title'), value: currency })}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      <CurrencySheet selectedCurrency={currency} onSelect={onChange} {...sheetProps} />
    </>
  );
}

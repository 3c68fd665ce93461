import type { ReactElement } from 'react';
import { useAction } from '../libs/hooks/useAction';
import { useActions, useAppData } from '../libs/hooks/useAppStore';
import { useSheetVisibility } from '../libs/hooks/useSheetVisibility';
import { CurrencySheet } from './CurrencySheet';
import { ListRow } from './ListRow';

/** Shows and changes the currency in which Money Saved is counted. */
export function DisplayCurrencyRow({ label }: { label: string }): ReactElement {
  const displayCurrency = useAppData(data => data.settings.currency);
  const updatePreferences = useAction(useActions().updatePreferences);
  const { openSheet, sheetProps } = useSheetVisibility();
  return (
    <>
      <ListRow icon="cash-outline" label={label} value={displayCurrency} onPress={openSheet} />
      <CurrencySheet
        selectedCurrency={displayCurrency}
        onSelect={currency => updatePreferences({ currency })}
        {...sheetProps}
      />
    </>
  );
}

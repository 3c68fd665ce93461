import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SheetTextField } from '../../components/SheetTextField';
import type { Money } from '../../domain/money/currency';
import { formatPriceInput } from '../../domain/money/formatAmount';
import { parsePriceInput } from '../../domain/money/parsePriceInput';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';

export function HourlyPayRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatAmount } = useFormatter();
  const pay = useAppData(data => data.settings.hourlyPay);
  const { openSheet, sheetProps } = useSheetVisibility();
  return (
    <>
      <ListRow
        icon="briefcase-outline"
        label={t('hourlyPay.title')}
        value={pay === null ? t('hourlyPay.notSet') : formatAmount(pay.amountMinor, pay.currency)}
        onPress={openSheet}
      />
      <Sheet title={t('hourlyPay.title')} {...sheetProps}>
        <HourlyPayForm onSaved={sheetProps.onClose} />
      </Sheet>
    </>
  );
}

function HourlyPayForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { locale, formatAmountError } = useFormatter();
  const { updatePreferences } = useActions();
  const { currency, hourlyPay } = useAppData(data => data.settings);
  // A pay from before a change of currency is not an amount in the new one.
  const [text, setText] = useState(
    hourlyPay?.currency === currency
      ? formatPriceInput(hourlyPay.amountMinor, currency, locale)
      : '',
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const amount = parsePriceInput(text, currency, locale);

  const savePay = useAction(async (newPay: Money | null) => {
    await updatePreferences({ hourlyPay: newPay });
    onSaved();
  });

  function submitForm(): void {
    setHasSubmitted(true);
    if (amount.ok) {
      savePay({ amountMinor: amount.amountMinor, currency });
    }
  }

  return (
    <>
      <AppText color="textMuted">{t('hourlyPay.message')}</AppText>
      <SheetTextField
        label={t('hourlyPay.field', { currency })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        inputMode="decimal"
        selectTextOnFocus
        error={hasSubmitted && !amount.ok ? formatAmountError(amount.error, currency) : undefined}
      />
      <Button label={t('common:actions.save')} onPress={submitForm} />
      {hourlyPay !== null && (
        <Button label={t('hourlyPay.remove')} variant="text" onPress={() => savePay(null)} />
      )}
    </>
  );
}

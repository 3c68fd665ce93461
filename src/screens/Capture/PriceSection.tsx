import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AmountInput } from '../../components/AmountInput';
import { Chip } from '../../components/Chip';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FieldError } from '../../components/FieldError';
import type { PriceInputError } from '../../domain/money/parsePriceInput';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { DraftEditor } from '../../store/capture/draftEditor';
import { AutofillStatus } from './AutofillStatus';
import type { InputRefs } from './inputRefs';

interface PriceSectionProps extends InputRefs {
  editor: DraftEditor;
  error?: PriceInputError;
}

export function PriceSection({
  editor,
  error,
  titleRef,
  priceRef,
}: PriceSectionProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatAmountError } = useFormatter();
  const { draft, pageStatus } = useStore(editor.state);
  const { title, urlText, priceText, currency } = draft;
  const [isOnlyPriceMissing] = useState(title !== '' && urlText === '' && priceText === '');
  const [isCurrencySheetVisible, setIsCurrencySheetVisible] = useState(false);

  const focusMissingPrice = useEffectEvent(() => {
    const isTypingTitle = draft.touchedFields.includes('title') && titleRef.current?.isFocused();
    if (priceText === '' && !isTypingTitle) {
      priceRef.current?.focus();
    }
  });
  useEffect(() => {
    if (pageStatus !== 'idle' && pageStatus !== 'loading') {
      focusMissingPrice();
    }
  }, [pageStatus]);

  return (
    <View style={styles.section}>
      <AmountInput
        inputRef={priceRef}
        label={t('price.label')}
        text={priceText}
        currency={currency}
        autoFocus={isOnlyPriceMissing}
        onChangeText={text => editor.changeValues({ priceText: text })}
      />
      {error && <FieldError isCentered message={formatAmountError(error, currency)} />}
      <View style={styles.pills}>
        <Chip
          label={currency}
          accessibilityLabel={t('price.currency', { currency })}
          trailingIcon="chevron-down"
          onPress={() => setIsCurrencySheetVisible(true)}
        />
        <AutofillStatus draft={draft} pageStatus={pageStatus} />
      </View>
      <CurrencySheet
        isVisible={isCurrencySheetVisible}
        selectedCurrency={currency}
        onSelect={code => editor.changeValues({ currency: code })}
        onClose={() => setIsCurrencySheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 8 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});

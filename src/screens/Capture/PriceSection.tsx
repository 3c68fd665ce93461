import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type TextInput } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { CurrencyChip } from '../../components/CurrencyChip';
import { FieldError } from '../../components/FieldError';
import type { DraftErrors } from '../../domain/draft/validateDraft';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { AutofillStatus } from './AutofillStatus';
import { useDraftEditor } from './useDraftEditor';

interface PriceSectionProps {
  inputRef: Ref<TextInput>;
  error: DraftErrors['price'];
  autoFocus: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function PriceSection({ error, onLayout, ...inputProps }: PriceSectionProps): ReactElement {
  const { t } = useTranslation('capture');
  const { formatAmountError } = useFormatter();
  const { editor, draft, pageStatus } = useDraftEditor();
  const { priceText, currency } = draft;
  return (
    <View onLayout={onLayout} style={styles.section}>
      <AmountInput
        label={t('price')}
        text={priceText}
        currency={currency}
        onChangeText={text => editor.changeValues({ priceText: text })}
        {...inputProps}
      />
      {error && <FieldError isCentered message={formatAmountError(error, currency)} />}
      <View style={styles.pills}>
        <CurrencyChip
          currency={currency}
          onChange={code => editor.changeValues({ currency: code })}
        />
        <AutofillStatus draft={draft} pageStatus={pageStatus} />
      </View>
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
    rowGap: 4,
  },
});

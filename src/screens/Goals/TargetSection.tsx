import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CurrencySheet } from '../../components/CurrencySheet';
import { FieldError } from '../../components/FieldError';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { GoalForm } from './useGoalForm';

interface TargetSectionProps {
  form: GoalForm;
  inputRef: Ref<TextInput>;
}

export function TargetSection({ form, inputRef }: TargetSectionProps): ReactElement {
  const { t } = useTranslation('goals');
  const { formatAmountError } = useFormatter();
  const [isCurrencySheetVisible, setIsCurrencySheetVisible] = useState(false);
  const { mode, values, errors, changeValues } = form;
  const { currency } = values;
  return (
    <View>
      <AppText aria-hidden variant="label" color="textMuted" isCentered>
        {t('form.target.label')}
      </AppText>
      <AmountInput
        inputRef={inputRef}
        label={t('form.target.label')}
        text={values.targetText}
        currency={currency}
        onChangeText={targetText => changeValues({ targetText })}
      />
      {errors.target && (
        <FieldError isCentered message={formatAmountError(errors.target, currency)} />
      )}
      {mode === 'create' && (
        <View style={styles.currency}>
          <Chip
            label={currency}
            accessibilityLabel={t('form.target.currency', { currency })}
            trailingIcon="chevron-down"
            onPress={() => setIsCurrencySheetVisible(true)}
          />
        </View>
      )}
      <AppText variant="footnote" color="textMuted" isCentered>
        {t(`form.target.currencyHint.${mode}`, { currency })}
      </AppText>
      <CurrencySheet
        isVisible={isCurrencySheetVisible}
        selectedCurrency={currency}
        onSelect={code => changeValues({ currency: code })}
        onClose={() => setIsCurrencySheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  currency: { alignItems: 'center' },
});

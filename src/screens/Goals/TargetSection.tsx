import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { AppText } from '../../components/AppText';
import { CurrencyChip } from '../../components/CurrencyChip';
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
          <CurrencyChip currency={currency} onChange={code => changeValues({ currency: code })} />
        </View>
      )}
      <AppText variant="footnote" color="textMuted" isCentered>
        {t(`form.target.currencyHint.${mode}`, { currency })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  currency: { alignItems: 'center' },
});

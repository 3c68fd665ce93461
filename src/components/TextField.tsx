import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_RADIUS, useColors } from '../libs/theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({ label, error, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.textPrimary : colors.surface;
  const borderColor = error === undefined ? focusColor : colors.danger;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.row}>
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { backgroundColor: colors.surface, borderColor },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { marginStart: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  multiline: { height: 132, paddingVertical: 12, verticalAlign: 'top' },
  input: {
    flex: 1,
    minWidth: 96,
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: FIELD_RADIUS,
  },
});

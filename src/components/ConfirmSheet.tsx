import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface SheetChoice {
  label: string;
  variant: ButtonVariant;
  /** Called after the sheet is gone, so it can navigate, show an error or open a system picker. */
  onChoose: () => void;
}

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  message?: string;
  choices: SheetChoice[];
  cancelLabel?: string;
}

export function ConfirmSheet({
  message,
  choices,
  cancelLabel,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectedChoiceRef = useRef<SheetChoice | null>(null);

  function selectChoice(choice: SheetChoice): void {
    selectedChoiceRef.current = choice;
    sheetProps.onClose();
  }

  function runSelectedChoice(): void {
    selectedChoiceRef.current?.onChoose();
    selectedChoiceRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedChoice}>
      {message !== undefined && <AppText color="textMuted">{message}</AppText>}
      <View style={styles.buttons}>
        {choices.map(choice => (
          <Button
            key={choice.label}
            label={choice.label}
            variant={choice.variant}
            onPress={() => selectChoice(choice)}
          />
        ))}
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="text"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8, gap: 8 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheetDismissal } from '../libs/hooks/useSheetDismissal';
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
  const { closeSheetAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} onDismissed={onDismissed}>
      {message !== undefined && <AppText color="textMuted">{message}</AppText>}
      <View style={styles.buttons}>
        {choices.map(choice => (
          <Button
            key={choice.label}
            label={choice.label}
            variant={choice.variant}
            onPress={() => closeSheetAndRun(choice.onChoose)}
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
  buttons: { marginTop: 4, gap: 8 },
});

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import type { GoalForm } from './useGoalForm';

/** Leaves the form once it is saved, and asks before its changes are discarded. */
export function GoalFormGuard({ form }: { form: GoalForm }): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { openSheet, sheetProps } = useSheetVisibility();
  const { mode, hasChanges, isSaved } = form;

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    setBlockedAction(data.action);
    openSheet();
  });
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [navigation, isSaved]);

  function discardChanges(): void {
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      title={t(`form.close.${mode}.title`)}
      message={t(`form.close.${mode}.message`)}
      choices={[
        { label: t('common:actions.discard'), variant: 'danger', onChoose: discardChanges },
      ]}
      cancelLabel={t('common:actions.keepEditing')}
      {...sheetProps}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createEditDraft } from '../../domain/draft/createDraft';
import { isActiveHold } from '../../domain/hold/holdStatus';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useHold } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useRecordUntilDeleted } from '../../libs/hooks/useRecordUntilDeleted';
import type { StackScreenProps } from '../../navigation/routes';
import { HoldDetailFooter } from './HoldDetailFooter';
import { HoldFields } from './HoldFields';
import { HoldHeadline } from './HoldHeadline';
import { PriceHistory } from './PriceHistory';
import { StatusCard } from './StatusCard';

export function HoldDetailScreen({
  navigation,
  route,
}: StackScreenProps<'HoldDetail'>): ReactElement | null {
  const { t } = useTranslation(['holdDetail', 'common']);
  const { locale, formatAmount } = useFormatter();
  const { holdId } = route.params;
  const hold = useRecordUntilDeleted(useHold(holdId));
  const deleteHold = useAction(useActions().deleteHold);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (hold === null) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader
        trailing={
          <>
            {isActiveHold(hold) && (
              <IconButton
                icon="create-outline"
                label={t('common:actions.edit')}
                onPress={() =>
                  navigation.navigate('Capture', { initialDraft: createEditDraft(hold, locale) })
                }
              />
            )}
            <IconButton
              icon="trash-outline"
              label={t('common:actions.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </>
        }
      />
      <ScreenBody contentContainerStyle={styles.body}>
        <HoldHeadline hold={hold} />
        <StatusCard hold={hold} />
        <PriceHistory hold={hold} />
        <HoldFields hold={hold} />
      </ScreenBody>
      <HoldDetailFooter hold={hold} onDecide={() => navigation.popTo('Decision', { holdId })} />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title={t('delete.title')}
        message={t(hold.status === 'skipped' ? 'delete.skippedMessage' : 'delete.message', {
          amount: formatAmount(hold.price, hold.currency),
        })}
        choices={[
          { label: t('delete.confirm'), variant: 'danger', onChoose: () => deleteHold(holdId) },
        ]}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 4 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomInset } from '../../components/BottomInset';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DoubleTapBlocker } from '../../components/DoubleTapBlocker';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createEditDraft } from '../../domain/draft/createDraft';
import type { Hold } from '../../domain/hold/hold';
import { isActiveHold } from '../../domain/hold/holdStatus';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useHold } from '../../libs/hooks/useAppStore';
import { useCanUndo } from '../../libs/hooks/useCanUndo';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useRecordUntilDeleted } from '../../libs/hooks/useRecordUntilDeleted';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import type { StackScreenProps } from '../../navigation/routes';
import { HoldDetailFooter } from './HoldDetailFooter';
import { HoldFields } from './HoldFields';
import { HoldHeadline } from './HoldHeadline';
import { PriceHistory } from './PriceHistory';
import { StatusCard } from './StatusCard';

export function HoldDetailScreen({ route }: StackScreenProps<'HoldDetail'>): ReactElement | null {
  const hold = useRecordUntilDeleted(useHold(route.params.holdId));
  return hold && <HoldDetail hold={hold} />;
}

function HoldDetail({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation(['holdDetail', 'common']);
  const navigation = useNavigation<StackScreenProps<'HoldDetail'>['navigation']>();
  const { locale, formatAmount } = useFormatter();
  const deleteHold = useAction(useActions().deleteHold);
  const deletionSheet = useSheetVisibility();
  const canUndo = useCanUndo(hold);
  const hasFooter = hold.status === 'ready' || hold.url !== null || canUndo;
  const holdId = hold.id;

  return (
    <Screen extendsToBottom={!hasFooter}>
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
              onPress={deletionSheet.openSheet}
            />
          </>
        }
      />
      <ScreenBody contentContainerStyle={styles.body}>
        <HoldHeadline hold={hold} />
        <StatusCard hold={hold} />
        <PriceHistory hold={hold} />
        <HoldFields hold={hold} />
        {!hasFooter && <BottomInset />}
      </ScreenBody>
      {hasFooter && (
        <HoldDetailFooter hold={hold} onDecide={() => navigation.popTo('Decision', { holdId })} />
      )}
      <ConfirmSheet
        title={t('delete.title')}
        message={t(hold.status === 'skipped' ? 'delete.skippedMessage' : 'delete.message', {
          amount: formatAmount(hold.price, hold.currency),
        })}
        choices={[
          { label: t('delete.confirm'), variant: 'danger', onChoose: () => deleteHold(holdId) },
        ]}
        {...deletionSheet.sheetProps}
      />
      {/* Undo changes the footer's buttons. */}
      <DoubleTapBlocker key={hold.decidedAt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 4 },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapBlocker } from '../../components/DoubleTapBlocker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listHoldsByStatus } from '../../domain/hold/holdStatus';
import { useAppData } from '../../libs/hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { DecisionConfirmation } from './DecisionConfirmation';
import { DecisionQuestion } from './DecisionQuestion';
import { useDecisionHold } from './useDecisionHold';

/** Asks about the current hold while it is ready, and then confirms the choice. */
export function DecisionScreen({ navigation, route }: StackScreenProps<'Decision'>): ReactElement {
  const { t } = useTranslation('decision');
  const { holdId } = route.params;
  const hold = useDecisionHold(holdId);
  const holds = useAppData(data => data.holds);
  const isFocused = useIsFocused();
  const [position, setPosition] = useState(1);
  const laterHolds = listHoldsByStatus(holds, 'ready').filter(({ id }) => id !== holdId);
  const total = position + laterHolds.length;

  function showNextHold(): void {
    const [nextHold] = laterHolds;
    if (nextHold === undefined) {
      navigation.goBack();
    } else {
      navigation.setParams({ holdId: nextHold.id });
    }
  }

  function handleContinue(): void {
    setPosition(position + 1);
    showNextHold();
  }

  const handleMissingHold = useEffectEvent(showNextHold);
  useEffect(() => {
    if (hold === null && isFocused) {
      handleMissingHold();
    }
  }, [hold, isFocused]);

  const isReady = hold?.status === 'ready';
  return (
    <Screen>
      <ScreenHeader
        dismissal="close"
        title={isReady && total > 1 ? t('position', { position, total }) : undefined}
      />
      {isReady && <DecisionQuestion key={hold.id} hold={hold} laterHoldCount={laterHolds.length} />}
      {hold !== null && !isReady && (
        <DecisionConfirmation
          hold={hold}
          hasNextHold={laterHolds.length > 0}
          onContinue={handleContinue}
        />
      )}
      <DoubleTapBlocker key={`${holdId}:${hold?.status}`} />
    </Screen>
  );
}

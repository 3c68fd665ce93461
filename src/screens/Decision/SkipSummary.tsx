import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { GoalMismatchNotice } from '../../components/GoalMismatchNotice';
import { MoneySaved } from '../../components/MoneySaved';
import { SuccessBurst } from '../../components/SuccessBurst';
import { canCreditGoal, isGoalReachedBy } from '../../domain/goal/goalCredit';
import type { Hold } from '../../domain/hold/hold';
import { sumSavings } from '../../domain/hold/savings';
import { useAnimatedValue } from '../../libs/hooks/useAnimatedValue';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useAppData, useGoal } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { useIsShortWindow } from '../../libs/hooks/useIsShortWindow';
import { FILL_DURATION_MS } from '../../libs/theme';
import { GoalResult } from './GoalResult';

export function SkipSummary({ hold }: { hold: Hold }): ReactElement {
  const { t } = useTranslation('decision');
  const { formatAmount } = useFormatter();
  const gap = useIsShortWindow() ? 10 : 24;
  const goal = useGoal(hold.goalId);
  const totalMinor = useAppData(data => sumSavings(data.holds, hold.currency));
  const reachedGoal = goal !== null && isGoalReachedBy(goal, hold) ? goal : null;
  const keptText = t('skipped.title', { amount: formatAmount(hold.price, hold.currency) });
  useAnnouncement(keptText);
  return (
    <View style={{ gap }}>
      <View style={styles.headline}>
        <SuccessBurst
          icon={reachedGoal ? 'trophy-outline' : 'checkmark'}
          emoji={reachedGoal?.emoji}
        />
        <AppText role="heading" variant="title" isCentered>
          {reachedGoal ? t('skipped.goalReached') : keptText}
        </AppText>
        {reachedGoal && <AppText color="textMuted">{keptText}</AppText>}
      </View>
      <CountingTotal
        fromMinor={totalMinor - hold.price}
        toMinor={totalMinor}
        currency={hold.currency}
      />
      {goal !== null &&
        (canCreditGoal(goal, hold.currency) ? (
          <GoalResult goal={goal} addedMinor={hold.price} />
        ) : (
          <GoalMismatchNotice goal={goal} holdCurrency={hold.currency} />
        ))}
    </View>
  );
}

interface CountingTotalProps {
  fromMinor: number;
  toMinor: number;
  currency: string;
}

function CountingTotal({ fromMinor, toMinor, currency }: CountingTotalProps): ReactElement {
  const [displayedMinor, setDisplayedMinor] = useState(fromMinor);
  const animatedMinor = useAnimatedValue(fromMinor, toMinor, FILL_DURATION_MS);
  useAnimatedReaction(
    () => Math.round(animatedMinor.get()),
    amountMinor => scheduleOnRN(setDisplayedMinor, amountMinor),
  );
  return (
    <MoneySaved amountMinor={toMinor} displayedAmountMinor={displayedMinor} currency={currency} />
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 12 },
});

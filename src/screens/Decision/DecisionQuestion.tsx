import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import type { Decision, Hold } from '../../domain/hold/hold';
import { canExtendHold } from '../../domain/tier/tierRules';
import { useAction } from '../../libs/hooks/useAction';
import { useAppData, useAppStore } from '../../libs/hooks/useAppStore';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { CardStack } from './CardStack';
import { GoalPreview } from './GoalPreview';

interface DecisionQuestionProps {
  hold: Hold;
  laterHoldCount: number;
}

export function DecisionQuestion({ hold, laterHoldCount }: DecisionQuestionProps): ReactElement {
  const { t } = useTranslation('decision');
  const { actions, services } = useAppStore();
  const canExtend = useAppData(data => canExtendHold(hold, data.settings));
  const openPaywall = usePaywall();

  const decideHold = useAction(async (decision: Decision) => {
    const change = await actions.decideHold(hold.id, decision);
    if (change.ok && decision === 'skipped') {
      services.haptics.playSuccess();
    }
  });
  const extendHold = useAction(() => actions.extendHold(hold.id));

  return (
    <>
      <ScreenBody alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <AppText role="heading" variant="title" isCentered>
          {t('question')}
        </AppText>
        <CardStack hold={hold} laterHoldCount={laterHoldCount} onSwipe={decideHold} />
        {hold.note !== null && <Notice icon="document-text-outline" message={hold.note} />}
        <GoalPreview hold={hold} />
      </ScreenBody>
      <ScreenFooter>
        <View style={styles.choices}>
          <Button label={t('skip')} onPress={() => decideHold('skipped')} style={styles.choice} />
          <Button
            label={t('buy')}
            variant="secondary"
            onPress={() => decideHold('bought')}
            style={styles.choice}
          />
        </View>
        <Button
          label={t('extend')}
          variant="text"
          icon="hourglass-outline"
          hasPlusBadge={!canExtend}
          onPress={() => (canExtend ? extendHold() : openPaywall('extensionLimit', extendHold))}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 8, gap: 12 },
  choices: { flexDirection: 'row', gap: 12 },
  choice: { flex: 1 },
});

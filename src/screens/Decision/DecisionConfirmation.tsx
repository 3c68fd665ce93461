import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
import type { Hold } from '../../domain/hold/hold';
import { NeutralSummary } from './NeutralSummary';
import { SkipSummary } from './SkipSummary';

interface DecisionConfirmationProps {
  hold: Hold;
  hasNextHold: boolean;
  onContinue: () => void;
}

export function DecisionConfirmation({
  hold,
  hasNextHold,
  onContinue,
}: DecisionConfirmationProps): ReactElement {
  const { t } = useTranslation(['decision', 'common']);
  const navigation = useNavigation();
  const purchaseUrl = hold.status === 'bought' ? hold.url : null;
  return (
    <>
      <ScreenBody alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {hold.status === 'skipped' ? <SkipSummary hold={hold} /> : <NeutralSummary hold={hold} />}
      </ScreenBody>
      <ScreenFooter>
        {purchaseUrl !== null && (
          <Button
            label={t('common:actions.openLink')}
            variant="secondary"
            onPress={() => navigation.navigate('Browser', { url: purchaseUrl })}
          />
        )}
        <Button
          label={hasNextHold ? t('nextItem') : t('common:actions.done')}
          onPress={onContinue}
        />
        <UndoButton hold={hold} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
});

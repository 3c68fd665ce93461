import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { SuccessBurst } from '../../components/SuccessBurst';
import { useAction } from '../../libs/hooks/useAction';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { ResultingTotal } from './ResultingTotal';

export function ImportConfirmation(): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  const data = useAppData(appData => appData);
  const completeOnboarding = useAction(useActions().completeOnboarding);
  useAnnouncement(t('import.doneTitle'));

  function openHome(): void {
    if (data.settings.onboardingDone) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    } else {
      completeOnboarding(data.settings.currency);
    }
  }

  return (
    <>
      <ScreenBody contentContainerStyle={styles.body}>
        <SuccessBurst />
        <AppText role="heading" variant="title" isCentered>
          {t('import.doneTitle')}
        </AppText>
        <ResultingTotal data={data} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('common:actions.done')} onPress={openHome} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center', gap: 20 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { SuccessBurst } from '../../components/SuccessBurst';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useAppData } from '../../libs/hooks/useAppStore';
import { ResultingTotal } from './ResultingTotal';

export function ImportConfirmation(): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  const data = useAppData(appData => appData);
  useAnnouncement(t('import.doneTitle'));
  return (
    <>
      <ScreenBody contentContainerStyle={styles.body}>
        <SuccessBurst />
        <AppText role="heading" variant="title" isCentered>
          {t('import.doneTitle')}
        </AppText>
        <ResultingTotal label={t('common:moneySaved')} data={data} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('common:actions.done')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', justifyContent: 'center', gap: 20 },
});

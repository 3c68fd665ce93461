import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SuccessBurst } from '../../components/SuccessBurst';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { useServices } from '../../libs/hooks/useAppStore';
import { HEADER_HEIGHT } from '../../libs/theme';

export const CONFIRMATION_DURATION_MS = 1800;

/** Confirms that Plus is active, then returns to the task that opened the Paywall. */
export function PlusConfirmation(): ReactElement {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  useAnnouncement(t('success.title'));

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);
  useEffect(() => {
    // A pending purchase can be approved while another screen covers this one.
    if (!isFocused) {
      return undefined;
    }
    const timer = setTimeout(() => navigation.goBack(), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [navigation, isFocused]);

  return (
    <>
      <ScreenHeader dismissal="close" />
      <ScreenBody contentContainerStyle={styles.body}>
        <SuccessBurst />
        <AppText role="heading" variant="title" isCentered>
          {t('success.title')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('success.message')}
        </AppText>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingBottom: 2 * HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});

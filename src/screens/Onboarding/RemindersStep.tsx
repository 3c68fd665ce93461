import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useActions } from '../../libs/hooks/useAppStore';
import { RemindersIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

export function RemindersStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('onboarding');
  const { requestNotificationPermission } = useActions();
  // Whatever the outcome, the banner on Home offers another try.
  const enableReminders = (): Promise<void> => requestNotificationPermission().then(onDone, onDone);
  return (
    <>
      <OnboardingPage
        Illustration={RemindersIllustration}
        title={t('reminders.title')}
        message={t('reminders.message')}
      />
      <ScreenFooter>
        <Button label={t('reminders.enable')} onPress={enableReminders} />
        <Button label={t('reminders.decline')} variant="text" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

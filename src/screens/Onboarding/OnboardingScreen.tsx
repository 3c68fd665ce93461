import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { DoubleTapBlocker } from '../../components/DoubleTapBlocker';
import { Screen } from '../../components/Screen';
import { HeaderBar } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { Wordmark } from '../../components/Wordmark';
import { useBackButton } from '../../libs/hooks/useBackButton';
import { CurrencyStep } from './CurrencyStep';
import { IntroductionStep } from './IntroductionStep';
import { RemindersStep } from './RemindersStep';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const [step, setStep] = useState<'introduction' | 'reminders' | 'currency'>('introduction');
  useBackButton(step !== 'introduction', () =>
    setStep(step === 'currency' ? 'reminders' : 'introduction'),
  );
  return (
    <Screen>
      <HeaderBar
        leading={
          <View style={styles.brand}>
            <BrandMark size={28} />
            <Wordmark />
          </View>
        }
        trailing={
          step === 'introduction' && (
            <TextButton label={t('skip')} color="textMuted" onPress={() => setStep('reminders')} />
          )
        }
      />
      {step === 'introduction' && <IntroductionStep onDone={() => setStep('reminders')} />}
      {step === 'reminders' && <RemindersStep onDone={() => setStep('currency')} />}
      {step === 'currency' && <CurrencyStep />}
      <DoubleTapBlocker key={step} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingStart: 9, flexDirection: 'row', alignItems: 'center', gap: 7 },
});

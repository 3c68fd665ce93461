import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DisplayCurrencyRow } from '../../components/DisplayCurrencyRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFooter } from '../../components/Screen';
import { getCurrency } from '../../domain/money/currency';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { CurrencyIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

export function CurrencyStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const currency = useAppData(data => data.settings.currency);
  const completeOnboarding = useAction(useActions().completeOnboarding);
  return (
    <>
      <OnboardingPage
        Illustration={CurrencyIllustration}
        title={t('currency.title')}
        message={t('currency.message')}
      >
        <RowGroup>
          <DisplayCurrencyRow label={getCurrency(currency).name} />
        </RowGroup>
      </OnboardingPage>
      <ScreenFooter>
        <Button label={t('currency.finish')} onPress={() => completeOnboarding(currency)} />
        <Button
          label={t('currency.import')}
          variant="text"
          onPress={() => navigation.navigate('Import')}
        />
      </ScreenFooter>
    </>
  );
}

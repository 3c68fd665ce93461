import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CurrencySheet } from '../../components/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenFooter } from '../../components/Screen';
import { getCurrency } from '../../domain/money/currency';
import { useAction } from '../../libs/hooks/useAction';
import { useActions, useAppData } from '../../libs/hooks/useAppStore';
import { CurrencyIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

export function CurrencyStep(): ReactElement {
  const { t } = useTranslation('onboarding');
  const defaultCurrency = useAppData(data => data.settings.currency);
  const [currency, setCurrency] = useState(defaultCurrency);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const completeOnboarding = useAction(useActions().completeOnboarding);
  return (
    <>
      <OnboardingPage
        Illustration={CurrencyIllustration}
        title={t('currency.title')}
        message={t('currency.message')}
      >
        <RowGroup>
          <ListRow
            icon="cash-outline"
            label={getCurrency(currency).name}
            value={currency}
            onPress={() => setIsSheetVisible(true)}
          />
        </RowGroup>
      </OnboardingPage>
      <ScreenFooter>
        <Button label={t('currency.finish')} onPress={() => completeOnboarding(currency)} />
      </ScreenFooter>
      <CurrencySheet
        isVisible={isSheetVisible}
        selectedCurrency={currency}
        onSelect={setCurrency}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { LegalPage } from './LegalPage';
import { LegalTopic } from './LegalTopic';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <LegalPage page="terms" icon="document-text-outline">
      <RowGroup title={t('terms.subscription')}>
        <LegalTopic topic="renewal" icon="card-outline" />
        <LegalTopic topic="trial" icon="calendar-clear-outline" />
        <LegalTopic topic="cancellation" icon="close-circle-outline" />
        <LegalTopic topic="expiry" icon="hourglass-outline" />
      </RowGroup>
      <RowGroup title={t('terms.usage')}>
        <LegalTopic topic="savings" icon="calculator-outline" />
        <LegalTopic topic="priceAccuracy" icon="pricetag-outline" />
        <LegalTopic topic="ownership" icon="phone-portrait-outline" />
        <LegalTopic topic="consumerRights" icon="shield-checkmark-outline" />
      </RowGroup>
    </LegalPage>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { LegalPage } from './LegalPage';
import { LegalTopic } from './LegalTopic';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  // App Store review rejects an app that names another platform.
  const isAndroid = Platform.OS === 'android';
  return (
    <LegalPage page="privacy" icon="lock-closed-outline">
      <RowGroup title={t('privacy.outgoing')}>
        <LegalTopic topic="links" icon="link-outline" />
        <LegalTopic topic="priceChecks" icon="pricetag-outline" />
        <LegalTopic topic={isAndroid ? 'browserOnAndroid' : 'browser'} icon="globe-outline" />
        <LegalTopic topic={isAndroid ? 'storeOnAndroid' : 'store'} icon="card-outline" />
        <LegalTopic topic="exports" icon="share-outline" />
      </RowGroup>
      <RowGroup title={t('privacy.local')}>
        <LegalTopic topic="records" icon="phone-portrait-outline" />
        <LegalTopic topic="photos" icon="image-outline" />
        <LegalTopic topic="reminders" icon="notifications-outline" />
        <LegalTopic topic="ads" icon="eye-off-outline" />
      </RowGroup>
      <RowGroup title={t('privacy.control')}>
        <LegalTopic topic={isAndroid ? 'backupOnAndroid' : 'backup'} icon="cloud-offline-outline" />
        <LegalTopic topic="deletion" icon="trash-outline" />
      </RowGroup>
    </LegalPage>
  );
}

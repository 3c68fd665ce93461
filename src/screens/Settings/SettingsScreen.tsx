import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomInset } from '../../components/BottomInset';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../libs/hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { HoldSettings } from './HoldSettings';
import { NotificationSettings } from './NotificationSettings';
import { PlusCard } from './PlusCard';
import { SubscriptionSettings } from './SubscriptionSettings';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { version } = useServices().appInfo;
  return (
    <Screen extendsToBottom>
      <ScreenHeader title={t('title')} />
      <ScreenBody contentContainerStyle={styles.body}>
        <PlusCard />
        <HoldSettings />
        <NotificationSettings />
        <DataSettings />
        <AppearanceSettings />
        <SubscriptionSettings />
        <RowGroup title={t('about.title')}>
          <ListRow
            icon="document-text-outline"
            label={t('about.terms')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow icon="information-circle-outline" label={t('about.version')} value={version} />
        </RowGroup>
        <BottomInset />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0, gap: 20 },
});

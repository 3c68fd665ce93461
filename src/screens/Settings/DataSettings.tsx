import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppData } from '../../libs/hooks/useAppStore';
import { useFormatter } from '../../libs/hooks/useFormatter';
import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';

export function DataSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'transfer']);
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const lastExportedAt = useAppData(data => data.settings.lastExportedAt);
  return (
    <View>
      <RowGroup title={t('data.title')}>
        <ExportRow />
        <ListRow
          icon="download-outline"
          label={t('transfer:import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('data.privacy')}
          description={t('data.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeleteAllRow />
      </RowGroup>
      <AppText variant="caption" color="textMuted" style={styles.footnote}>
        <AppText variant="caption" weight="semibold" color="textMuted">
          {lastExportedAt === null
            ? t('data.neverExported')
            : t('data.lastExport', { date: formatDate(lastExportedAt) })}
        </AppText>{' '}
        {t('data.noBackup')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 8, marginHorizontal: 4 },
});

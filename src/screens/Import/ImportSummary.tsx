import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/StatusPill';
import { useFormatter } from '../../libs/hooks/useFormatter';
import type { ImportPreview } from '../../store/actions/importActions';
import { CountGroup } from './CountGroup';
import { ResultingTotal } from './ResultingTotal';

export function ImportSummary({ file, plan }: ImportPreview): ReactElement {
  const { t } = useTranslation('transfer', { keyPrefix: 'import' });
  const { formatDate } = useFormatter();
  const { counts, includesSettings, mergedData, missingPhotoCount } = plan;
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <ResultingTotal label={t('totalAfter')} data={mergedData} />
        <StatusPill
          icon="document-text-outline"
          label={t('exportedOn', { date: formatDate(file.exportedData.exportedAt) })}
        />
      </View>
      <CountGroup
        title={t('added')}
        counts={{
          holds: counts.addedHolds,
          goals: counts.addedGoals,
          photos: counts.addedPhotos,
          pricePoints: counts.addedPricePoints,
        }}
      />
      <CountGroup
        title={t('replaced')}
        counts={{ holds: counts.replacedHolds, goals: counts.replacedGoals }}
      />
      <View style={styles.notices}>
        <Notice
          icon="options-outline"
          message={t(includesSettings ? 'settingsImported' : 'settingsKept')}
        />
        {missingPhotoCount > 0 && (
          <Notice
            icon="image-outline"
            tone="accent"
            message={t('missingPhotos', { count: missingPhotoCount })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 8, gap: 20 },
  headline: { alignItems: 'center' },
  notices: { gap: 8 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useExport } from '../../libs/hooks/useExport';
import { useSheetDismissal } from '../../libs/hooks/useSheetDismissal';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('transfer', { keyPrefix: 'export' });
  const { exportData, isExporting, errorMessage } = useExport();
  const [includePhotos, setIncludePhotos] = useState(true);
  const { openSheet, sheetProps } = useSheetVisibility();
  const { closeSheetAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);
  return (
    <View style={errorMessage !== null && styles.withError}>
      <ListRow
        icon="share-outline"
        label={t('title')}
        description={isExporting ? t('pending') : undefined}
        onPress={isExporting ? undefined : openSheet}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Sheet title={t('title')} {...sheetProps} onDismissed={onDismissed}>
        <AppText color="textMuted">{t('message')}</AppText>
        <RowGroup>
          <SwitchRow
            icon="images-outline"
            label={t('includePhotos')}
            description={t('includePhotosDetail')}
            isOn={includePhotos}
            onChange={setIncludePhotos}
          />
        </RowGroup>
        <Button
          label={t('confirm')}
          icon="share-outline"
          onPress={() => closeSheetAndRun(() => exportData({ includePhotos }))}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  withError: { paddingBottom: 12 },
});

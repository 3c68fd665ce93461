import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { HoldThumbnail } from '../../components/HoldImage';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../libs/hooks/useIsNarrowWindow';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import { PhotoSheet } from './PhotoSheet';
import { useDraftEditor } from './useDraftEditor';

interface ItemCardProps {
  /** The title and link fields. */
  children: ReactNode;
  onRename: () => void;
}

export function ItemCard({ children, onRename }: ItemCardProps): ReactElement {
  const { t } = useTranslation('capture');
  const { draft } = useDraftEditor();
  const { openSheet, sheetProps } = useSheetVisibility();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowWindow() || isLargeText;
  return (
    <Card style={styles.card}>
      <Touchable aria-label={t('photo.choose')} onPress={openSheet} style={styles.photo}>
        <HoldThumbnail hold={draft} size={isCompact ? 64 : 80} />
      </Touchable>
      <View style={styles.fields}>{children}</View>
      {draft.title !== '' && !isLargeText && (
        <View style={styles.rename}>
          <IconButton
            icon="pencil"
            size={19}
            color="textMuted"
            label={t('title.rename')}
            onPress={onRename}
          />
        </View>
      )}
      <PhotoSheet {...sheetProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 0, flexDirection: 'row', alignItems: 'center' },
  photo: { marginVertical: 12, marginEnd: 12, alignSelf: 'flex-start' },
  fields: { flex: 1 },
  rename: { marginEnd: -12 },
});

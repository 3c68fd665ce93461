import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SheetTextField } from '../../components/SheetTextField';
import { MAX_NOTE_LENGTH } from '../../domain/hold/hold';
import { collapseWhitespace } from '../../domain/text/collapseWhitespace';
import { truncateText } from '../../domain/text/truncateText';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import type { Focusable } from './useFieldFocus';

const MAX_PREVIEW_LENGTH = 60;

interface NoteRowProps {
  /** Focusing the row opens the sheet with its input. */
  ref: Ref<Focusable>;
  note: string;
  onChange: (note: string) => void;
}

export function NoteRow({ ref, note, onChange }: NoteRowProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { openSheet, sheetProps } = useSheetVisibility();
  useImperativeHandle(ref, () => ({ focus: openSheet }));
  const preview = truncateText(collapseWhitespace(note), MAX_PREVIEW_LENGTH);
  const lengths = { length: note.trim().length, max: MAX_NOTE_LENGTH };
  return (
    <>
      <ListRow
        icon="document-text-outline"
        label={t('note.label')}
        value={t(preview === '' ? 'add' : 'change')}
        description={preview || undefined}
        onPress={openSheet}
      />
      <Sheet title={t('note.label')} {...sheetProps}>
        <SheetTextField
          label={t('note.field')}
          placeholder={t('note.placeholder')}
          value={note}
          onChangeText={onChange}
          multiline
          error={lengths.length > MAX_NOTE_LENGTH ? t('note.tooLong', lengths) : undefined}
        />
        <AppText variant="footnote" color="textMuted" isTabular style={styles.length}>
          {t('note.length', lengths)}
        </AppText>
        <Button label={t('common:actions.done')} onPress={sheetProps.onClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  length: { marginTop: -10, alignSelf: 'flex-end' },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/hold/hold';
import { truncateText } from '../../domain/text/truncateText';

const MAX_PREVIEW_LENGTH = 120;

interface NoteRowProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteRow({ note, onChange }: NoteRowProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const trimmedNote = note.trim();
  const lengths = { length: trimmedNote.length, max: MAX_NOTE_LENGTH };
  return (
    <>
      <ListRow
        icon="document-text-outline"
        label={t('note.label')}
        value={t(trimmedNote === '' ? 'add' : 'change')}
        description={trimmedNote === '' ? undefined : truncateText(trimmedNote, MAX_PREVIEW_LENGTH)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={t('note.label')} isVisible={isSheetVisible} onClose={closeSheet}>
        <TextField
          label={t('note.field')}
          placeholder={t('note.placeholder')}
          value={note}
          onChangeText={onChange}
          multiline
          autoFocus
          error={lengths.length > MAX_NOTE_LENGTH ? t('note.tooLong', lengths) : undefined}
        />
        <AppText variant="footnote" color="textMuted" isTabular style={styles.length}>
          {t('note.length', lengths)}
        </AppText>
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  length: { marginTop: -6, alignSelf: 'flex-end' },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAction } from '../../libs/hooks/useAction';
import { useAppStore } from '../../libs/hooks/useAppStore';
import { useSheetDismissal } from '../../libs/hooks/useSheetDismissal';
import { useSheetVisibility } from '../../libs/hooks/useSheetVisibility';
import { deleteAllData } from '../../store/deleteAllData';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const store = useAppStore();
  const deleteData = useAction(() => deleteAllData(store), t('failed'));
  const { openSheet, sheetProps } = useSheetVisibility();
  const { closeSheetAndRun, onDismissed } = useSheetDismissal(sheetProps.onClose);
  return (
    <>
      <ListRow icon="trash-outline" label={t('row')} isDestructive onPress={openSheet} />
      <Sheet title={t('title')} {...sheetProps} onDismissed={onDismissed}>
        <DeleteAllForm onConfirm={() => closeSheetAndRun(deleteData)} />
      </Sheet>
    </>
  );
}

function DeleteAllForm({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const [text, setText] = useState('');
  const keyword = t('keyword');
  const isMatch = text.trim() === keyword;
  const hasWrongCase = !isMatch && text.trim().toUpperCase() === keyword;
  return (
    <>
      <AppText color="textMuted">{t('message')}</AppText>
      <TextField
        label={t('field', { keyword })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        error={hasWrongCase ? t('wrongCase') : undefined}
      />
      <Button label={t('confirm')} variant="danger" isDisabled={!isMatch} onPress={onConfirm} />
    </>
  );
}

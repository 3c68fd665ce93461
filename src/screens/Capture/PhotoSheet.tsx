import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet, type SheetChoice } from '../../components/ConfirmSheet';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { useAction } from '../../libs/hooks/useAction';
import { useServices } from '../../libs/hooks/useAppStore';
import type { DraftEditor } from '../../store/capture/draftEditor';

interface PhotoSheetProps extends SheetVisibilityProps {
  editor: DraftEditor;
}

export function PhotoSheet({ editor, ...sheetProps }: PhotoSheetProps): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { photoLibrary } = useServices();
  const hasPhoto = useStore(editor.state, state => state.draft.imagePath !== null);

  const pickPhoto = useAction(async () => {
    const uri = await photoLibrary.pickPhoto();
    if (uri !== null) {
      await editor.addPhoto(uri);
    }
  }, t('photo.libraryFailed'));

  const choices: SheetChoice[] = [
    { label: t('photo.take'), variant: 'primary', onChoose: () => navigation.navigate('Camera') },
    { label: t('photo.library'), variant: 'secondary', onChoose: pickPhoto },
  ];
  if (hasPhoto) {
    choices.push({
      label: t('photo.remove'),
      variant: 'dangerText',
      onChoose: () => editor.changeValues({ imagePath: null }),
    });
  }
  return <ConfirmSheet title={t('photo.label')} choices={choices} {...sheetProps} />;
}

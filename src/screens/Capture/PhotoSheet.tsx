import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type SheetChoice } from '../../components/ConfirmSheet';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { useAction } from '../../libs/hooks/useAction';
import { useServices } from '../../libs/hooks/useAppStore';
import { useDraftEditor } from './useDraftEditor';

export function PhotoSheet(sheetProps: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { photoLibrary } = useServices();
  const { editor, draft } = useDraftEditor();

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
  if (draft.imagePath !== null) {
    choices.push({
      label: t('photo.remove'),
      variant: 'dangerText',
      onChoose: () => editor.changeValues({ imagePath: null }),
    });
  }
  return <ConfirmSheet title={t('photo.label')} choices={choices} {...sheetProps} />;
}

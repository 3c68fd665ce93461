import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { createEmptyDraft } from '../../domain/draft/createDraft';
import { useAppStore } from './useAppStore';

/** Returns a function that opens Capture with the draft kept last, or else with an empty one. */
export function useOpenCapture(): () => void {
  const navigation = useNavigation();
  const { getData } = useAppStore();
  return () => {
    const data = getData();
    const deferredDraft = data.drafts.filter(draft => draft.isDeferred).at(-1);
    navigation.navigate('Capture', {
      initialDraft: deferredDraft ?? createEmptyDraft(createUuid(), data),
    });
  };
}

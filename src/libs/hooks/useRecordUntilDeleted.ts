import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Leaves the screen once `record` is null, and returns its last value for the exit transition. */
export function useRecordUntilDeleted<Item>(record: Item | null): Item | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== null && record !== lastRecord) {
    setLastRecord(record);
  }
  useEffect(() => {
    if (record === null && isFocused) {
      navigation.goBack();
    }
  }, [navigation, record, isFocused]);
  return record ?? lastRecord;
}

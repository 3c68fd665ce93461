import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

export interface InputRefs {
  titleRef: RefObject<TextInput | null>;
  priceRef: RefObject<TextInput | null>;
  linkRef: RefObject<TextInput | null>;
}

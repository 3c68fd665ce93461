import { Platform, type Role } from 'react-native';

/** iOS has no accessibility trait for a tab, so VoiceOver would announce no role at all. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

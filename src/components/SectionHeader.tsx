import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPLIT_ROW_STYLE } from '../libs/theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 16, paddingBottom: 8, ...SPLIT_ROW_STYLE },
  text: { flexShrink: 1 },
});

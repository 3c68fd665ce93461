import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: IconName;
  label: string;
}

/** One entry in a list of what Plus includes. */
export function FeatureRow({ icon, label }: FeatureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={32} />
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});

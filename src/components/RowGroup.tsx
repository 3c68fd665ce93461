import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../libs/theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
  title?: string;
  /** Draws the rows on the screen's own background instead of a card. */
  isPlain?: boolean;
}

/** Rows with a hairline between them. */
export function RowGroup({ children, title, isPlain = false }: RowGroupProps): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View key={row.key} style={index > 0 && [styles.separated, { borderColor: colors.border }]}>
        {row}
      </View>
    ));
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      {isPlain ? rows : <Card style={styles.card}>{rows}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginStart: 4, marginBottom: 8 },
  card: { paddingVertical: 0 },
  separated: { borderTopWidth: 1 },
});

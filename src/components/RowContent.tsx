import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPLIT_ROW_STYLE } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface RowContentProps {
  label: string;
  icon?: IconName;
  /** A second line under the label. */
  description?: string;
  /** Muted text at the end of the row. It moves under the label when both do not fit. */
  value?: string;
  isDestructive?: boolean;
}

/** The layout that list, switch and option rows share. `children` is the trailing control. */
export function RowContent({
  label,
  icon,
  description,
  value,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'textMuted'} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText color={isDestructive ? 'danger' : 'textPrimary'} style={styles.shrinking}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textMuted" numberOfLines={2} style={styles.shrinking}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function getRowLabel({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(text => text !== undefined).join(', ');
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  firstLine: SPLIT_ROW_STYLE,
  shrinking: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { PlusBadge } from './PlusBadge';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  /** Without it, the row only shows information. */
  onPress?: () => void;
  hasPlusBadge?: boolean;
}

export function ListRow({ onPress, hasPlusBadge = false, ...content }: ListRowProps): ReactElement {
  if (onPress === undefined) {
    return (
      <View accessible aria-label={getRowLabel(content)}>
        <RowContent {...content} />
      </View>
    );
  }
  const hasChevron = !hasPlusBadge && !content.isDestructive;
  return (
    <Touchable aria-label={getRowLabel(content)} onPress={() => onPress()}>
      <RowContent {...content}>
        {hasPlusBadge && <PlusBadge />}
        {hasChevron && <Icon name="chevron-forward" size={17} color="textMuted" />}
      </RowContent>
    </Touchable>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  if (onPress === undefined) {
    return (
      <View accessible aria-label={getRowLabel(content)}>
        <RowContent {...content} />
      </View>
    );
  }
  const hasChevron = !hasPlusBadge && !content.isDestructive;
  return (
    <Touchable
      aria-label={getRowLabel(content)}
      accessibilityHint={hasPlusBadge ? t('needsPlus') : undefined}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        {hasPlusBadge && <PlusBadge />}
        {hasChevron && <Icon name="chevron-forward" size={17} color="textMuted" />}
      </RowContent>
    </Touchable>
  );
}

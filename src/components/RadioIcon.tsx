import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" />
  ) : (
    <Icon name="ellipse-outline" color="textMuted" />
  );
}

import type { ReactElement } from 'react';
import { RadioIcon } from './RadioIcon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, onPress, ...content }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={getRowLabel(content)}
      onPress={() => onPress()}
    >
      <RowContent {...content}>
        <RadioIcon isSelected={isSelected} />
      </RowContent>
    </Touchable>
  );
}

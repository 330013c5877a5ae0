import type { ReactNode } from 'react';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface SelectableRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

export function SelectableRow({ isSelected, onPress, ...rowProps }: SelectableRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Row
      {...rowProps}
      aria-checked={isSelected}
      onPress={handlePress}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'link' : 'mutedText'}
        />
      }
    />
  );
}

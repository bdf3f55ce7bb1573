import { Icon } from './Icon';

/** The mark of a checkbox or radio row. */
export function SelectionIcon({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'primary' : 'textMuted'}
    />
  );
}

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={26} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="secondaryText" />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...rowProps} />;
}

import { useActionMenu } from '~/hooks/useActionMenu';
import { ListRow } from '~/views/components/ListRow';

interface Props<Value> {
  label: string;
  description?: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export const MenuRow = <Value,>({
  label,
  options,
  description,
  selectedValue,
  onSelect,
}: Props<Value>) => {
  const showMenu = useActionMenu();

  const openMenu = () =>
    showMenu({
      title: label,
      actions: options.map(({ value, label }) => ({
        label,
        icon: value === selectedValue ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onSelect(value),
      })),
    });

  return (
    <ListRow
      label={label}
      description={description}
      value={options.find(({ value }) => value === selectedValue)?.label}
      icon="chevron-forward"
      onPress={openMenu}
    />
  );
};

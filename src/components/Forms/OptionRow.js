import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';

const ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

const OptionRow = ({isSelected, isMultiple = false, ...rowProps}) => {
  const role = isMultiple ? 'checkbox' : 'radio';
  const [unselectedIcon, selectedIcon] = ICONS[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? selectedIcon : unselectedIcon}
          color={isSelected ? 'link' : 'secondaryText'}
        />
      }
    />
  );
};

export default OptionRow;

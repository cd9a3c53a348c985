import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import CheckboxIcon from './CheckboxIcon';
import {buildRowStyles} from './rowStyles';

const ColumnHeading = ({column: {key, style}, order, onSort}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildRowStyles);
  const isSorted = order.sortKey === key;
  const direction = order.isDescending ? 'descending' : 'ascending';
  const label = t(`register.columns.${key}`);
  const text = (
    <AppText variant="label" color={isSorted ? 'link' : 'secondaryText'}>
      {label}
    </AppText>
  );

  return onSort ? (
    <Touchable
      aria-label={t('register.sortBy', {
        label,
        context: isSorted ? direction : undefined,
      })}
      style={[styles.cell, style]}
      onPress={() => onSort(key)}>
      {text}
      {isSorted && (
        <Icon
          name={order.isDescending ? 'arrow-down' : 'arrow-up'}
          size={16}
          color="link"
        />
      )}
    </Touchable>
  ) : (
    <View style={[styles.cell, style]}>{text}</View>
  );
};

/** `selection` is absent where assets cannot be selected. */
const TableHeader = ({columns, sortKeys, register, selection}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildRowStyles);
  const {list, order, sortByKey} = register;
  const isSelected = asset => selection?.selectedIds.has(asset.id);
  const checked =
    list.items.every(isSelected) || (list.items.some(isSelected) && 'mixed');

  return (
    <View style={[styles.row, styles.firstRow]}>
      {selection && (
        <Touchable
          role="checkbox"
          aria-checked={checked}
          aria-label={t('register.selectAll')}
          style={styles.checkbox}
          onPress={
            checked === true
              ? selection.endSelection
              : selection.selectAllMatches
          }>
          <CheckboxIcon checked={checked} />
        </Touchable>
      )}
      <View style={[styles.cells, !selection && styles.cellsWithoutCheckbox]}>
        {columns.map(column => (
          <ColumnHeading
            key={column.key}
            column={column}
            order={order}
            onSort={sortKeys.includes(column.key) ? sortByKey : undefined}
          />
        ))}
      </View>
    </View>
  );
};

export default TableHeader;

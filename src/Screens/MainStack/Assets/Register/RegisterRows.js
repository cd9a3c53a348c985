import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import NoAssets from '@components/Assets/NoAssets';
import PagedList from '@components/Lists/PagedList';
import NoResults from '@components/States/NoResults';
import {GUTTER} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import CompactRow from './CompactRow';
import {CompactFilters, TableFilters} from './RegisterFilters';
import {buildRowStyles} from './rowStyles';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import {useScrollAnchor} from './useScrollAnchor';

/**
 * The filters and rows of the register: a table of `columns`, or compact rows if that is null.
 * @param [props.selection] absent where assets cannot be selected
 * @param [props.openId] the asset in the detail pane
 */
const RegisterRows = ({
  register,
  columns,
  sortKeys,
  selection,
  openId,
  onOpen,
  hasFilters,
  hasFloatingButton,
}) => {
  const rowStyles = useStyles(buildRowStyles);
  const {list, filters, setFilters, order} = register;
  const anchorProps = useScrollAnchor(list.items, openId);
  const listRef = anchorProps.ref;
  const Row = columns ? TableRow : CompactRow;

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [listRef, filters, order]);

  const renderRow = (asset, index) => {
    const isSelected = Boolean(selection?.selectedIds.has(asset.id));
    return (
      <View
        style={[
          rowStyles.row,
          index === 0 && !columns && rowStyles.firstRow,
          index === list.items.length - 1 && rowStyles.lastRow,
          (isSelected || asset.id === openId) && rowStyles.highlightedRow,
        ]}>
        <Row
          asset={asset}
          columns={columns}
          isSelecting={selection?.isActive}
          isSelected={isSelected}
          onOpen={onOpen}
          onToggle={selection?.toggleAsset}
        />
      </View>
    );
  };

  return (
    <>
      {columns && hasFilters && (
        <View style={styles.tableTop}>
          <TableFilters register={register} />
          {list.items?.length > 0 && (
            <TableHeader
              columns={columns}
              sortKeys={sortKeys}
              register={register}
              selection={selection}
            />
          )}
        </View>
      )}
      <PagedList
        {...anchorProps}
        list={list}
        isWide={Boolean(columns)}
        hasFloatingButton={hasFloatingButton}
        contentStyle={styles.rows}
        header={
          !columns && hasFilters ? <CompactFilters register={register} /> : null
        }
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <NoResults onClear={() => setFilters({})} />
          ) : (
            <NoAssets />
          )
        }
        renderItem={renderRow}
      />
    </>
  );
};

export default RegisterRows;

const styles = StyleSheet.create({
  tableTop: {paddingHorizontal: GUTTER},
  rows: {gap: 0, paddingTop: 0},
});

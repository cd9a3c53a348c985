import {FlatList} from 'react-native';
import {useScrollProps} from '@components/Layout/useScrollProps';
import ErrorState from '@components/States/ErrorState';
import FirstSyncGate from '@components/States/FirstSyncGate';
import Skeleton from '@components/States/Skeleton';

/**
 * A virtualised list with its loading, error and empty states.
 * @param {import('@utils/Hooks/useLists').ListState} props.list
 * @param {(item: object, index: number) => JSX.Element} props.renderItem
 */
const PagedList = ({
  list,
  renderItem,
  header,
  emptyState,
  hasFloatingButton,
  isWide,
  contentStyle,
  ...flatListProps
}) => {
  const {items, error, isLoadingMore, loadMore, refreshItems} = list;
  const scrollProps = useScrollProps({
    onRefresh: refreshItems,
    hasFloatingButton,
    isWide,
  });

  const renderFooter = () => {
    if (error) {
      return <ErrorState error={error} onRetry={refreshItems} />;
    }
    if (!items || isLoadingMore) {
      return <Skeleton rowCount={items ? 1 : undefined} />;
    }
    return items.length === 0 ? (
      <FirstSyncGate>{emptyState}</FirstSyncGate>
    ) : null;
  };

  return (
    <FlatList
      {...scrollProps}
      {...flatListProps}
      contentContainerStyle={[scrollProps.contentContainerStyle, contentStyle]}
      data={items}
      renderItem={({item, index}) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={1}
      windowSize={7}
    />
  );
};

export default PagedList;

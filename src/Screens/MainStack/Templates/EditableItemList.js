import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  FlatList,
  StyleSheet,
  View,
} from 'react-native';
import {useScrollProps} from '@components/Layout/useScrollProps';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP, GUTTER, READABLE_WIDTH, TOUCH_TARGET} from '@constants/sizing';
import {getShownIndex} from './dragGeometry';
import EditableItemRow, {ROW_GAP} from './EditableItemRow';
import NoTemplateItems from './NoTemplateItems';
import {MAX_ITEM_COUNT, moveItem} from './templateDraft';
import {buildItemForm} from './templateItem';
import {useDragReorder} from './useDragReorder';

// Two move buttons and the card's border.
const CARD_HEIGHT = 2 * TOUCH_TARGET + 2;

/** Scrolls to the end of the list when `rowCount` grows. */
const useScrollToAddedRow = (listRef, rowCount) => {
  const shownCountRef = useRef(rowCount);
  useEffect(() => {
    if (rowCount > shownCountRef.current) {
      listRef.current.scrollToEnd();
    }
    shownCountRef.current = rowCount;
  }, [listRef, rowCount]);
};

const EditableItemList = ({items, header, updateDraft}) => {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const {contentContainerStyle, ...scrollProps} = useScrollProps({});
  const listRef = useRef(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const firstRowTop = GUTTER + headerHeight;
  const rowHeight = Math.round(CARD_HEIGHT * fontScale) + ROW_GAP;

  const editItem = useCallback(
    item => updateDraft(() => ({itemForm: buildItemForm(item)})),
    [updateDraft],
  );
  const moveRow = useCallback(
    (fromIndex, toIndex) => {
      updateDraft(draft => ({
        items: moveItem(draft.items, fromIndex, toIndex),
      }));
      AccessibilityInfo.announceForAccessibility(
        t('templateEditor.moved', {number: toIndex + 1}),
      );
    },
    [t, updateDraft],
  );
  const {drag, draggedRowTop, dragHandlers, listProps} = useDragReorder({
    listRef,
    firstRowTop,
    rowHeight,
    rowCount: items.length,
    onMove: moveRow,
  });
  const rowProps = {rowHeight, dragHandlers, onEdit: editItem, onMove: moveRow};
  useScrollToAddedRow(listRef, items.length);

  return (
    <View style={styles.container}>
      <FlatList
        {...scrollProps}
        {...listProps}
        ref={listRef}
        data={items}
        contentContainerStyle={[contentContainerStyle, styles.content]}
        getItemLayout={(_items, index) => ({
          index,
          length: rowHeight,
          offset: firstRowTop + index * rowHeight,
        })}
        // Rows mount in batches and stay mounted, because unmounting the dragged row would end its gesture.
        windowSize={MAX_ITEM_COUNT}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({nativeEvent}) =>
              setHeaderHeight(nativeEvent.layout.height)
            }>
            {header}
          </View>
        }
        ListEmptyComponent={<NoTemplateItems />}
        renderItem={({item, index}) => (
          <EditableItemRow
            {...rowProps}
            item={item}
            index={index}
            shownIndex={drag ? getShownIndex(index, drag) : index}
            isLast={index === items.length - 1}
            isPlaceholder={index === drag?.fromIndex}
          />
        )}
      />
      {drag && (
        <Animated.View
          aria-hidden
          style={[
            styles.draggedRow,
            {transform: [{translateY: draggedRowTop}]},
          ]}>
          <EditableItemRow
            {...rowProps}
            isDragged
            item={items[drag.fromIndex]}
            index={drag.toIndex}
            isLast={drag.toIndex === items.length - 1}
          />
        </Animated.View>
      )}
    </View>
  );
};

export default EditableItemList;

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  content: {gap: 0},
  header: {gap: GAP, paddingBottom: GAP},
  draggedRow: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: GUTTER,
    pointerEvents: 'none',
  },
});

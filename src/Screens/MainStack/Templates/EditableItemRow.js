import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CriticalBadge from '@components/Badges/CriticalBadge';
import IconButton from '@components/Buttons/IconButton';
import Touchable from '@components/Buttons/Touchable';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {joinDetails} from '@utils/text';
import DragHandle from './DragHandle';
import {describeAnswerType} from './templateItem';

export const ROW_GAP = 8;

const MoveButton = ({isDisabled, ...buttonProps}) => (
  <IconButton
    {...buttonProps}
    size={24}
    color={isDisabled ? 'border' : 'link'}
    disabled={isDisabled}
  />
);

/** `shownIndex` differs from `index` during a drag. The callbacks must be stable. */
const EditableItemRow = ({
  item,
  index,
  shownIndex = index,
  rowHeight,
  isLast,
  isPlaceholder = false,
  isDragged = false,
  dragHandlers,
  onEdit,
  onMove,
}) => {
  const {t} = useTranslation();
  const number = shownIndex + 1;
  const layoutStyle = {
    height: rowHeight - ROW_GAP,
    transform: [{translateY: (shownIndex - index) * rowHeight}],
  };
  return (
    <Card
      isSelected={isDragged}
      style={[
        styles.row,
        layoutStyle,
        isPlaceholder && styles.placeholder,
        isDragged && styles.dragged,
      ]}>
      <DragHandle index={index} dragHandlers={dragHandlers} />
      <Touchable
        aria-label={t('templateEditor.editItem', {number, label: item.label})}
        accessibilityHint={joinDetails(
          item.critical && t('severity.critical'),
          describeAnswerType(item),
        )}
        style={styles.texts}
        onPress={() => onEdit(item)}>
        <AppText
          variant="label"
          numberOfLines={2}>{`${number}. ${item.label}`}</AppText>
        <View style={styles.details}>
          {item.critical && <CriticalBadge />}
          <AppText variant="secondary" numberOfLines={1} style={styles.type}>
            {describeAnswerType(item)}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.moveButtons}>
        <MoveButton
          icon="chevron-up"
          label={t('templateEditor.moveUp', {number})}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <MoveButton
          icon="chevron-down"
          label={t('templateEditor.moveDown', {number})}
          isDisabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </View>
    </Card>
  );
};

export default memo(EditableItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 0,
    marginBottom: ROW_GAP,
    padding: 0,
    userSelect: 'none',
  },
  placeholder: {opacity: 0.25},
  dragged: {boxShadow: '0 6px 14px rgba(0, 0, 0, 0.25)'},
  texts: {flex: 1, justifyContent: 'center', gap: 6},
  details: {flexDirection: 'row', alignItems: 'center', gap: 8},
  type: {flexShrink: 1},
  moveButtons: {justifyContent: 'space-around'},
});

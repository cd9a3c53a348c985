import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '@components/Lists/Chip';
import {GUTTER, TOUCH_TARGET} from '@constants/sizing';
import {formatCount} from '@utils/numbers';

const CHIPS = [
  {name: 'total', labelKey: 'register.all'},
  ...['ready', 'check_required', 'blocked'].map(readiness => ({
    name: readiness,
    labelKey: `readiness.${readiness}`,
    readiness,
  })),
  {name: 'onLoan', labelKey: 'assetStatus.on_loan', isOnLoan: true},
];

/** Each chip counts the assets that it would list under the search and the other filters. */
const StateChips = ({register: {filters, setFilters, counts}}) => {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const [offsetsByName, setOffsetsByName] = useState({});
  const selectedChip = CHIPS.find(
    ({readiness, isOnLoan}) =>
      filters.readiness === readiness && filters.isOnLoan === isOnLoan,
  );
  const selectedOffset = offsetsByName[selectedChip?.name] ?? 0;

  // A link from another screen can select a chip that is out of view.
  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, selectedOffset - 2 * TOUCH_TARGET),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('register.columns.state')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {CHIPS.map(({name, labelKey, readiness, isOnLoan}) => (
        <Chip
          key={name}
          role="radio"
          aria-checked={name === selectedChip?.name}
          isSelected={name === selectedChip?.name}
          label={
            counts ? `${t(labelKey)} ${formatCount(counts[name])}` : t(labelKey)
          }
          onLayout={({nativeEvent: {layout}}) =>
            setOffsetsByName(offsets => ({...offsets, [name]: layout.x}))
          }
          onPress={() => setFilters({...filters, readiness, isOnLoan})}
        />
      ))}
    </ScrollView>
  );
};

export default StateChips;

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen.
  scroller: {marginHorizontal: -GUTTER},
  row: {gap: 6, paddingHorizontal: GUTTER},
});

import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import {useStyles} from '@providers/ThemeProvider';
import UnderlineTab from './UnderlineTab';

const MIN_REGULAR_TAB_WIDTH = 90;
// A tab's own padding can be out of view without hiding any text.
const OVERFLOW_TOLERANCE = 4;

/**
 * Tabs that do not fit scroll, with a chevron on the side that has more.
 * @param {{value: string, label: string, count?: number}[]} props.tabs
 */
const UnderlineTabs = ({tabs, value, onChange}) => {
  const styles = useStyles(buildStyles);
  const scrollViewRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth);
  const selectedIndex = tabs.findIndex(tab => tab.value === value);
  const lastIndex = tabs.length - 1;

  // Keeps the selected tab in view: the first scrolls to the start and the last to the end.
  useEffect(() => {
    if (maxScrollOffset > 0) {
      scrollViewRef.current.scrollTo({
        x: (maxScrollOffset * selectedIndex) / lastIndex,
        animated: false,
      });
    }
  }, [lastIndex, maxScrollOffset, selectedIndex]);

  const storeViewportWidth = ({nativeEvent: {layout}}) => {
    // A covered pane has no width.
    if (layout.width > 0) {
      setViewportWidth(layout.width);
    }
  };

  const renderChevron = side => (
    <View style={[styles.chevron, styles[side]]}>
      <Icon name={`chevron-${side}`} size={18} color="secondaryText" />
    </View>
  );

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.tabs}
        onLayout={storeViewportWidth}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={({nativeEvent}) =>
          setScrollOffset(nativeEvent.contentOffset.x)
        }>
        {tabs.map(tab => (
          <UnderlineTab
            key={tab.value}
            label={tab.label}
            count={tab.count}
            isSelected={tab.value === value}
            isCompact={viewportWidth < tabs.length * MIN_REGULAR_TAB_WIDTH}
            onPress={() => onChange(tab.value)}
          />
        ))}
      </ScrollView>
      {scrollOffset > OVERFLOW_TOLERANCE && renderChevron('left')}
      {maxScrollOffset - scrollOffset > OVERFLOW_TOLERANCE &&
        renderChevron('right')}
    </View>
  );
};

export default UnderlineTabs;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    tabs: {flexGrow: 1},
    chevron: {
      position: 'absolute',
      top: 0,
      bottom: 2,
      justifyContent: 'center',
      backgroundColor: colors.card,
      pointerEvents: 'none',
    },
    left: {left: 0},
    right: {right: 0},
  });

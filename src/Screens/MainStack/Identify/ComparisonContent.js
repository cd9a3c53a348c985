import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ScrollContent from '@components/Layout/ScrollContent';
import {GAP} from '@constants/sizing';

/**
 * `warning` comes first, so that it needs no scrolling at any screen or text size.
 * `children` follow `photoCard`: below it, or beside it in landscape.
 */
const ComparisonContent = ({warning, photoCard, children}) => {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <ScrollContent isWide={isLandscape}>
      {warning}
      <View style={[styles.stack, isLandscape && styles.row]}>
        <View style={isLandscape && styles.photoColumn}>{photoCard}</View>
        <View style={[styles.stack, isLandscape && styles.optionColumn]}>
          {children}
        </View>
      </View>
    </ScrollContent>
  );
};

export default ComparisonContent;

const styles = StyleSheet.create({
  stack: {gap: GAP},
  row: {flexDirection: 'row'},
  photoColumn: {flex: 3},
  optionColumn: {flex: 2},
});

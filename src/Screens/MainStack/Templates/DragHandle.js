import {useEffect, useRef, useState} from 'react';
import {PanResponder, StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import {TOUCH_TARGET} from '@constants/sizing';

/** Hidden from screen readers, which use the row's move buttons. */
const DragHandle = ({index, dragHandlers}) => {
  // One responder lasts for the whole gesture, because it accumulates the distance.
  const propsRef = useRef(null);
  useEffect(() => {
    propsRef.current = {index, ...dragHandlers};
  });
  const [{panHandlers}] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () =>
        propsRef.current.startDrag(propsRef.current.index),
      onPanResponderMove: (_event, {dy}) => propsRef.current.updateDrag(dy),
      onPanResponderRelease: () => propsRef.current.finishDrag(),
      onPanResponderTerminate: () => propsRef.current.cancelDrag(),
    }),
  );
  return (
    <View
      {...panHandlers}
      aria-hidden
      testID="drag-handle"
      style={styles.handle}>
      <Icon name="drag-vertical" color="secondaryText" />
    </View>
  );
};

export default DragHandle;

const styles = StyleSheet.create({
  handle: {width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});

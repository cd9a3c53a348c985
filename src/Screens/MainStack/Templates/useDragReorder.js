import {useEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {getAutoScrollOffset, getDropIndex} from './dragGeometry';

const MAX_FRAME_MS = 50;

/**
 * Reorders the rows of a FlatList by dragging, and scrolls it at its edges.
 * `drag` is `{fromIndex, toIndex}` or null, and `draggedRowTop` is relative to the list's viewport.
 */
export const useDragReorder = ({
  listRef,
  firstRowTop,
  rowHeight,
  rowCount,
  onMove,
}) => {
  const [drag, setDrag] = useState(null);
  const [draggedRowTop] = useState(() => new Animated.Value(0));
  const viewport = useRef({
    height: 0,
    contentHeight: 0,
    scrollOffset: 0,
  }).current;
  const gestureRef = useRef(null);

  useEffect(() => () => cancelAnimationFrame(gestureRef.current?.frameId), []);

  const dragHandlers = useMemo(() => {
    const getToIndex = ({fromIndex, dragDistance, startOffset}) =>
      getDropIndex({
        fromIndex,
        rowHeight,
        rowCount,
        distance: dragDistance + viewport.scrollOffset - startOffset,
      });

    const renderFrame = () => {
      const gesture = gestureRef.current;
      const {fromIndex, dragDistance, startOffset, frameTimeMs} = gesture;
      const rowTop =
        firstRowTop + fromIndex * rowHeight - startOffset + dragDistance;
      gesture.frameTimeMs = Date.now();
      const elapsedMs = Math.min(
        MAX_FRAME_MS,
        gesture.frameTimeMs - frameTimeMs,
      );
      const offset = getAutoScrollOffset({
        viewport,
        rowTop,
        rowHeight,
        dragDistance,
        elapsedMs,
      });
      if (offset !== viewport.scrollOffset) {
        viewport.scrollOffset = offset;
        listRef.current.scrollToOffset({offset, animated: false});
      }
      draggedRowTop.setValue(rowTop);
      const toIndex = getToIndex(gesture);
      setDrag(previousDrag =>
        previousDrag?.toIndex === toIndex ? previousDrag : {fromIndex, toIndex},
      );
      gesture.frameId = requestAnimationFrame(renderFrame);
    };

    const cancelDrag = () => {
      cancelAnimationFrame(gestureRef.current.frameId);
      gestureRef.current = null;
      setDrag(null);
    };

    return {
      startDrag(fromIndex) {
        gestureRef.current = {
          fromIndex,
          dragDistance: 0,
          startOffset: viewport.scrollOffset,
          frameTimeMs: Date.now(),
        };
        renderFrame();
      },
      updateDrag(dragDistance) {
        gestureRef.current.dragDistance = dragDistance;
      },
      finishDrag() {
        onMove(gestureRef.current.fromIndex, getToIndex(gestureRef.current));
        cancelDrag();
      },
      cancelDrag,
    };
  }, [
    draggedRowTop,
    firstRowTop,
    listRef,
    onMove,
    rowCount,
    rowHeight,
    viewport,
  ]);

  const listProps = {
    scrollEnabled: !drag,
    scrollEventThrottle: 16,
    onScroll({nativeEvent}) {
      // During a drag, scroll events lag behind the offset that `renderFrame` has set.
      if (!gestureRef.current) {
        viewport.scrollOffset = nativeEvent.contentOffset.y;
      }
    },
    onLayout({nativeEvent}) {
      viewport.height = nativeEvent.layout.height;
    },
    onContentSizeChange(_width, height) {
      viewport.contentHeight = height;
    },
  };

  return {drag, draggedRowTop, dragHandlers, listProps};
};

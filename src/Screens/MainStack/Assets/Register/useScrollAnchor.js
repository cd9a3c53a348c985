import {useLayoutEffect, useRef} from 'react';

/**
 * Returns FlatList props that keep the row of `openId` in view when the list narrows for its detail pane,
 * and when it widens again. Both change the height of every row.
 */
export const useScrollAnchor = (items, openId) => {
  const listRef = useRef(null);
  const previousOpenIdRef = useRef(openId);
  const anchorIdRef = useRef(null);

  useLayoutEffect(() => {
    const previousOpenId = previousOpenIdRef.current;
    anchorIdRef.current =
      openId && previousOpenId ? null : (openId ?? previousOpenId);
    previousOpenIdRef.current = openId;
  }, [openId]);

  const scrollToAnchor = () => {
    const item = items?.find(({id}) => id === anchorIdRef.current);
    anchorIdRef.current = null;
    if (item) {
      // The rows report their new positions after the content reports its size.
      requestAnimationFrame(() =>
        listRef.current?.scrollToItem({
          item,
          viewPosition: 0.5,
          animated: false,
        }),
      );
    }
  };

  return {
    ref: listRef,
    onContentSizeChange: scrollToAnchor,
    onScrollToIndexFailed: ({index, averageItemLength}) =>
      listRef.current.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      }),
  };
};

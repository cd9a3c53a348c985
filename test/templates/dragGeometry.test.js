import {
  getAutoScrollOffset,
  getShownIndex,
} from '@screens/MainStack/Templates/dragGeometry';

const FRAME = {
  viewport: {height: 600, contentHeight: 2000, scrollOffset: 500},
  rowHeight: 100,
  elapsedMs: 10,
};

test.each([
  ['in the middle', {rowTop: 250, dragDistance: 100}, 500],
  ['in the top edge', {rowTop: -18, dragDistance: -200}, 490],
  ['in the bottom edge', {rowTop: 518, dragDistance: 200}, 510],
  ['in an edge but not yet dragged', {rowTop: 518, dragDistance: 0}, 500],
])('auto-scroll with the row %s', (_name, row, expectedOffset) => {
  expect(getAutoScrollOffset({...FRAME, ...row})).toBe(expectedOffset);
});

test.each([
  [{fromIndex: 0, toIndex: 2}, [2, 0, 1, 3]],
  [{fromIndex: 3, toIndex: 1}, [0, 2, 3, 1]],
])('the drag %j shows rows at %j', (drag, expectedIndexes) => {
  expect([0, 1, 2, 3].map(index => getShownIndex(index, drag))).toEqual(
    expectedIndexes,
  );
});

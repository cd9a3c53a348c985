/** Lengths are in dp. `viewport` is `{height, contentHeight, scrollOffset}` of a list with rows of equal height. */
import {clampNumber} from '@utils/numbers';

const EDGE_LENGTH = 32;
const MAX_OVERLAP = 120;
const SPEED_PER_MS_PER_OVERLAP = 0.02;

/** Returns the next scroll offset. The list scrolls faster the further the row is dragged into its edge. */
export const getAutoScrollOffset = ({
  viewport,
  rowTop,
  rowHeight,
  dragDistance,
  elapsedMs,
}) => {
  const overlap =
    dragDistance < 0
      ? EDGE_LENGTH - rowTop
      : rowTop + rowHeight + EDGE_LENGTH - viewport.height;
  // A row that starts inside an edge must not scroll the list before it has been dragged.
  const limitedOverlap = clampNumber(
    overlap,
    0,
    Math.min(MAX_OVERLAP, Math.abs(dragDistance)),
  );
  const distance =
    Math.sign(dragDistance) *
    limitedOverlap *
    SPEED_PER_MS_PER_OVERLAP *
    elapsedMs;
  return clampNumber(
    viewport.scrollOffset + distance,
    0,
    Math.max(0, viewport.contentHeight - viewport.height),
  );
};

export const getDropIndex = ({fromIndex, distance, rowHeight, rowCount}) =>
  clampNumber(fromIndex + Math.round(distance / rowHeight), 0, rowCount - 1);

/** Returns the index at which the row at `index` is shown during a drag. */
export const getShownIndex = (index, {fromIndex, toIndex}) => {
  if (index === fromIndex) {
    return toIndex;
  }
  if (index > fromIndex && index <= toIndex) {
    return index - 1;
  }
  return index < fromIndex && index >= toIndex ? index + 1 : index;
};

import {getDeviceTime} from '@utils/clock';
import {NO_ENTITIES} from './localDatabase';
import {buildMetadataStatement, getMetadata} from './metadata';

const METADATA_KEY = 'pendingCapture';
// A recovered photo counts as an answer at the device's current position, so an old one is not added.
const MAX_CAPTURE_AGE_MS = 60 * 60 * 1000;

/**
 * Stored while the system camera is open, because Android may kill the app then.
 * @typedef {object} PendingCapture
 * @property {number} startedAtMs by the device's clock, which also dates the photo's file
 * @property {{key: string, name: string, params?: object}[]} routes the stack above the tabs
 * @property {Record<string, unknown>} valuesByKey see useRestorableState.js
 * @property {string} photoStateKey the key under which the photo is restored
 * @property {number} [photoIndex] the photo's index in its field
 */

const writeCapture = async (database, capture) =>
  database.runStatement(
    ...buildMetadataStatement(METADATA_KEY, capture, NO_ENTITIES),
  );

/** @param {Omit<PendingCapture, 'startedAtMs'>} capture */
export const savePendingCapture = (database, capture) =>
  writeCapture(database, {...capture, startedAtMs: getDeviceTime()});

export const clearPendingCapture = database => writeCapture(database, null);

/**
 * Removes the capture first, so that a screen that crashes on restoration does so only once.
 * @returns {Promise<PendingCapture | null>}
 */
export const popPendingCapture = async database => {
  const capture = await getMetadata(database, METADATA_KEY);
  if (!capture) {
    return null;
  }
  await clearPendingCapture(database);
  return getDeviceTime() - capture.startedAtMs < MAX_CAPTURE_AGE_MS
    ? capture
    : null;
};

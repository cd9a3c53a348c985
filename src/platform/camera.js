import {CachesDirectoryPath, readDir} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {MAX_PHOTO_BYTES} from '@constants/limits';
import {AppError} from '@utils/AppError';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // The server stores at most 2,000 px, so a larger upload only costs time.
  maxWidth: 2000,
  maxHeight: 2000,
  // With a quality of 1, iOS can return HEIC bytes labelled as JPEG.
  quality: 0.8,
};

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const readPhotoUri = ({didCancel, errorCode, errorMessage, assets}) => {
  if (errorCode) {
    const code =
      errorCode === 'permission' ? 'camera_denied' : 'camera_unavailable';
    throw new AppError(code, errorMessage ?? errorCode);
  }
  return didCancel ? null : assets[0].uri;
};

/** On Android the library creates an empty file in the cache directory, into which the camera app writes. */
const findCaptureFile = async startedAtMs => {
  // An `mtime` can be truncated to whole seconds, which may date the empty file before `startedAtMs`.
  const isSinceStart = ({mtime, size}) =>
    mtime >= (size > 0 ? startedAtMs : startedAtMs - 1000);
  const [firstFile] = (await readDir(CachesDirectoryPath))
    .filter(({name}) => name.startsWith(PICKER_FILE_PREFIX))
    .filter(isSinceStart)
    .sort((first, second) => first.mtime - second.mtime);
  return firstFile;
};

let lastCameraResult = null;

/** Each method resolves to the URI of a temporary file, or null if the user cancels. */
export const camera = {
  async takePhoto() {
    lastCameraResult = launchCamera(PICKER_OPTIONS);
    return readPhotoUri(await lastCameraResult);
  },

  choosePhoto: async () =>
    readPhotoUri(await launchImageLibrary(PICKER_OPTIONS)),

  /** Finds the photo of a `takePhoto` call at `startedAtMs` whose caller was killed. It may be at full size. */
  async recoverPhoto(startedAtMs) {
    // If the process has survived, the library is replacing the file with a resized copy.
    await lastCameraResult;
    const file = await findCaptureFile(startedAtMs);
    return file?.size > 0 && file.size <= MAX_PHOTO_BYTES
      ? `file://${file.path}`
      : null;
  },
};

import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '@utils/AppError';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // The server stores at most 2,000 px, so a larger upload only costs time.
  maxWidth: 2000,
  maxHeight: 2000,
  // With a quality of 1, iOS can return HEIC bytes labelled as JPEG.
  quality: 0.8,
};

const readPhotoUri = ({didCancel, errorCode, errorMessage, assets}) => {
  if (errorCode) {
    const code =
      errorCode === 'permission' ? 'camera_denied' : 'camera_unavailable';
    throw new AppError(code, errorMessage ?? errorCode);
  }
  return didCancel ? null : assets[0].uri;
};

/** Each method resolves to the URI of a temporary file, or null if the user cancels. */
export const camera = {
  takePhoto: async () => readPhotoUri(await launchCamera(PICKER_OPTIONS)),
  choosePhoto: async () =>
    readPhotoUri(await launchImageLibrary(PICKER_OPTIONS)),
};

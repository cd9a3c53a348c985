import {getControls, updateControls} from '../preview/controls';
import {chooseFile} from './chooseFile';
import {files} from './files';

const PHOTO_PATH = 'cache/camera.jpg';
const PHOTO_TIME_KEY = 'kitproof.cameraPhotoTime';

const choosePhoto = async () => {
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
};

/** Leaves the photo at `uri`, if there is one, where the next launch finds it. Never settles. */
const killApp = async uri => {
  if (uri) {
    await files.copyFile(uri, PHOTO_PATH);
    localStorage.setItem(PHOTO_TIME_KEY, String(Date.now()));
  }
  updateControls({isKilledByCamera: false});
  window.location.reload();
  return new Promise(() => {});
};

export const camera = {
  choosePhoto,

  async takePhoto() {
    const {cameraSample, isKilledByCamera} = getControls();
    const uri = cameraSample
      ? `/preview/samples/${encodeURIComponent(cameraSample)}`
      : await choosePhoto();
    return isKilledByCamera ? killApp(uri) : uri;
  },

  recoverPhoto: async startedAtMs =>
    Number(localStorage.getItem(PHOTO_TIME_KEY)) >= startedAtMs
      ? files.getUri(PHOTO_PATH)
      : null,
};

import {getControls} from '../preview/controls';
import {chooseFile} from './chooseFile';

const choosePhoto = async () => {
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
};

export const camera = {
  choosePhoto,
  async takePhoto() {
    const {cameraSample} = getControls();
    return cameraSample
      ? `/preview/samples/${encodeURIComponent(cameraSample)}`
      : choosePhoto();
  },
};

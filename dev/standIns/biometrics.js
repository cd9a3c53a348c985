import {getControls} from '../preview/controls';

export const biometrics = {
  getSensorType: async () =>
    getControls().biometrics === 'unavailable' ? null : 'FaceID',
  promptUser: async () => getControls().biometrics,
};

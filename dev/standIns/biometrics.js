import {getControls} from '../preview/controls';

const UNUSABLE_STATUSES = ['unavailable', 'not_enrolled', 'locked_out'];

const getSensor = async () => {
  const status = getControls().biometrics;
  return UNUSABLE_STATUSES.includes(status)
    ? {status}
    : {status: 'available', type: 'FaceID'};
};

export const biometrics = {
  getSensor,

  /** The console line stands for the system's prompt. */
  async promptUser({message}) {
    if ((await getSensor()).status === 'available') {
      console.info(`Biometric prompt: ${message}`);
    }
    return getControls().biometrics;
  },
};

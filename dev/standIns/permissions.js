import {getControls} from '../preview/controls';

export const permissions = {
  requestPermission: async name => getControls()[`${name}Permission`],

  /** The control panel plays the part of the system settings. */
  openSettings: async () =>
    window.parent.document
      .querySelector('[name=cameraPermission]')
      ?.focus({focusVisible: true}),
};

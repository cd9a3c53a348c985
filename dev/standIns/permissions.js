import {getControls} from '../preview/controls';

export const permissions = {
  requestPermission: async name => getControls()[`${name}Permission`],

  /** The control panel replaces the system settings in the preview. */
  openSettings: async () =>
    window.parent.document
      .querySelector('[name=cameraPermission]')
      ?.focus({focusVisible: true}),
};

import {getControls} from '../preview/controls';

const hasPermission = async name => getControls()[`${name}Permission`];

export const permissions = {
  hasPermission,
  requestPermission: hasPermission,

  /** The control panel replaces the system settings in the preview. */
  openSettings: async () =>
    window.parent.document
      .querySelector('[name=cameraPermission]')
      ?.focus({focusVisible: true}),
};

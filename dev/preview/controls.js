/** The simulated device's state, shared by the control panel and the stand-ins through localStorage. */
export const CONTROLS_STORAGE_KEY = 'kitproof.controls';

const DEFAULT_CONTROLS = {
  screenSize: '390x844',
  fontScale: 1,
  isAirplaneMode: false,
  isStorageFull: false,
  isDatabasePersistent: true,
  position: 'leeds',
  cameraSample: '',
  isKilledByCamera: false,
  backgroundTask: 'periodic',
  biometrics: 'succeeded',
  cameraPermission: true,
  locationPermission: true,
  preciseLocationPermission: true,
  notificationsPermission: true,
};

export const getControls = () => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY)),
});

export const updateControls = changes =>
  localStorage.setItem(
    CONTROLS_STORAGE_KEY,
    JSON.stringify({...getControls(), ...changes}),
  );

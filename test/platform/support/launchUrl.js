import {Linking, NativeModules, Platform} from 'react-native';

const userDefaults = {};

NativeModules.SettingsManager = {
  getConstants: () => ({settings: userDefaults}),
};

/** Android has the link in its activity's intent, and iOS in the default that SceneDelegate.swift registers. */
export const setLaunchUrl = url => {
  if (Platform.OS === 'android') {
    Linking.getInitialURL.mockResolvedValue(url);
  } else {
    userDefaults.launchUrl = url;
  }
};

afterEach(() => setLaunchUrl(null));

import {Linking, Platform, Settings} from 'react-native';

// SceneDelegate.swift sets `launchUrl`.
const getLaunchUrl = async () =>
  Platform.OS === 'ios' ? Settings.get('launchUrl') : Linking.getInitialURL();

export const links = {
  /** Calls `listener(url)` for the link that launched the app and for each later one. */
  subscribeToUrls(listener) {
    getLaunchUrl().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

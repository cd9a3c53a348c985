import {Linking} from 'react-native';

export const links = {
  /** Calls `listener(url)` for the link that launched the app and for each later one. */
  subscribeToUrls(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

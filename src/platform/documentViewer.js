import {Platform} from 'react-native';
import {AppError} from '@utils/AppError';

// Metro defers a `require` until its first use; a default import would load at launch.
const ReactNativeBlobUtil = require('react-native-blob-util').default;

export const documentViewer = {
  /** Shows the local file at `uri` in Quick Look on iOS, and in the user's viewer app on Android. */
  async viewDocument({uri, type}) {
    const path = uri.replace(/^file:\/\//, '');
    try {
      await (Platform.OS === 'ios'
        ? ReactNativeBlobUtil.ios.presentPreview(path, null)
        : ReactNativeBlobUtil.android.actionViewIntent(path, type));
    } catch (error) {
      throw new AppError('document_viewer_unavailable', error.message);
    }
  },
};

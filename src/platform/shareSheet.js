import Share from 'react-native-share';

export const shareSheet = {
  /** Resolves when the sheet closes, also if the user cancels. */
  async shareFile({uri, name, type}) {
    await Share.open({url: uri, filename: name, type, failOnCancel: false});
  },
};

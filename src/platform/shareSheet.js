// Metro defers a `require` until its first use; a default import would load at launch.
const Share = require('react-native-share').default;

export const shareSheet = {
  /** Resolves when the sheet closes, also if the user cancels. */
  async shareFile({uri, name, type}) {
    await Share.open({url: uri, filename: name, type, failOnCancel: false});
  },

  /** Like `shareFile`, for files that may have different media types. */
  async shareFiles(files) {
    await Share.open({
      urls: files.map(file => file.uri),
      filenames: files.map(file => file.name),
      type: '*/*',
      failOnCancel: false,
    });
  },

  /** The sheet also offers to copy `text`. */
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};

const downloadFile = ({uri, name}) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();

export const shareSheet = {
  shareFile: async file => downloadFile(file),
  shareFiles: async files => files.forEach(downloadFile),
  shareText: async text =>
    downloadFile({
      uri: `data:text/plain,${encodeURIComponent(text)}`,
      name: 'shared-text.txt',
    }),
};

export const shareSheet = {
  shareFile: async ({uri, name}) =>
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click(),
};

import {shareSheet} from './shareSheet';

export const documentViewer = {
  viewDocument: ({uri}) => shareSheet.shareFile({uri, name: 'document'}),
};

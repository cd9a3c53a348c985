import {chooseFile} from './chooseFile';

export const documentPicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    return (
      file && {
        uri: URL.createObjectURL(file),
        name: file.name,
        type: file.type,
        size: file.size,
      }
    );
  },
};

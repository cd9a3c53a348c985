import {chooseFile} from './chooseFile';

const pickFile = async acceptedExtensions => {
  const file = await chooseFile(acceptedExtensions);
  return (
    file && {
      uri: URL.createObjectURL(file),
      name: file.name,
      type: file.type,
      size: file.size,
    }
  );
};

export const documentPicker = {
  pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx,.xls,.ods,.numbers'),
  pickDocument: () => pickFile('.pdf,.jpg,.jpeg,.png'),
};

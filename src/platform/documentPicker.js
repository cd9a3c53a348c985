import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {AppError} from '@utils/AppError';

// An .ods or .numbers file can be picked, so that the user is told which format to save it as.
const EXTRA_TYPES = Platform.select({
  android: [
    'text/tab-separated-values',
    'application/vnd.oasis.opendocument.spreadsheet',
    'application/vnd.apple.numbers',
  ],
  ios: [
    'public.tab-separated-values-text',
    'org.oasis-open.opendocument.spreadsheet',
    'com.apple.iwork.numbers.sffnumbers',
  ],
});

const IMAGE_TYPES = Platform.select({
  android: ['image/jpeg', 'image/png'],
  ios: ['public.jpeg', 'public.png'],
});

const copyToCache = async ({uri, name, type, size}) => {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  // keepLocalCopy resolves on failure too.
  if (copy.status !== 'success') {
    throw new AppError('storage_failed', copy.copyError);
  }
  return {
    uri: copy.localUri,
    name: fileName,
    size,
    type: type ?? 'application/octet-stream',
  };
};

/** @returns {Promise<{uri: string, name: string, type: string, size: number | null} | null>} null if the user cancels */
const pickFile = async acceptedTypes => {
  try {
    const [file] = await pick({type: acceptedTypes.flat()});
    return await copyToCache(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const documentPicker = {
  pickSpreadsheet: () =>
    pickFile([types.csv, types.xlsx, types.xls, types.plainText, EXTRA_TYPES]),
  pickDocument: () => pickFile([types.pdf, IMAGE_TYPES]),
};

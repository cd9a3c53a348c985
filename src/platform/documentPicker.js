import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {AppError} from '@utils/AppError';

// A CSV attachment sent from Windows can have Excel's older media type.
const EXTRA_TYPES = Platform.select({
  android: ['text/tab-separated-values', types.xls],
  ios: ['public.tab-separated-values-text'],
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
    pickFile([types.csv, types.xlsx, types.plainText, EXTRA_TYPES]),
  pickDocument: () => pickFile([types.pdf, IMAGE_TYPES]),
};

import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {AppError} from '@utils/AppError';

const copyToCache = async ({uri, name, type}) => {
  const fileName = name ?? 'spreadsheet';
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
    type: type ?? 'application/octet-stream',
  };
};

export const documentPicker = {
  /** @returns {Promise<{uri: string, name: string, type: string} | null>} null if the user cancels */
  async pickSpreadsheet() {
    try {
      const [file] = await pick({
        type: [types.csv, types.xlsx, types.plainText].flat(),
      });
      return await copyToCache(file);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FieldFrame from '@components/Forms/FieldFrame';
import {MAX_DOCUMENT_BYTES, MAX_DOCUMENT_COUNT} from '@constants/limits';
import {useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {isRefusal} from '@sync/requestErrors';
import {AppError} from '@utils/AppError';
import {describeError} from '@utils/describeError';
import {useCamera} from '@utils/Hooks/useCamera';
import AddTile from './AddTile';
import CameraDeniedBanner from './CameraDeniedBanner';
import DocumentGrid from './DocumentGrid';

const convertToFile = uri => uri && {uri, type: 'image/jpeg'};

/**
 * `value` is a list of media keys. Each file is uploaded at once, so that a refusal appears beside it.
 * The form must still await `outbox.uploadMedia(value)` before it saves, because that upload may have failed.
 */
const DocumentField = ({
  value,
  onChange,
  maxCount = MAX_DOCUMENT_COUNT,
  error,
  hint,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const {media, outbox} = useSyncEngine();
  const {documentPicker} = usePlatformServices();
  const [uploadingKey, setUploadingKey] = useState(null);
  const [fileError, setFileError] = useState(null);

  const uploadDocument = async key => {
    setUploadingKey(key);
    onChange([...value, key]);
    try {
      await outbox.uploadMedia([key]);
    } catch (uploadError) {
      if (isRefusal(uploadError)) {
        onChange(value);
        throw uploadError;
      }
    } finally {
      setUploadingKey(null);
    }
  };

  const addDocument = async pickFile => {
    setFileError(null);
    try {
      const file = await pickFile();
      if (file?.size > MAX_DOCUMENT_BYTES) {
        throw new AppError(
          'document_too_large',
          `The file has ${file.size} bytes.`,
        );
      }
      if (file) {
        await uploadDocument(await media.storeDocument(file));
      }
    } catch (addError) {
      setFileError(addError);
    }
  };

  const {isDenied, takePhoto, choosePhoto, openSettings} = useCamera({
    fieldId: 'documents',
    onRecovered: uri => addDocument(() => convertToFile(uri)),
  });

  return (
    <FieldFrame
      {...frameProps}
      hint={hint ?? t('documents.hint')}
      error={fileError ? describeError(fileError) : error}>
      <DocumentGrid
        mediaKeys={value}
        uploadingKey={uploadingKey}
        onRemove={
          uploadingKey
            ? undefined
            : removedKey => onChange(value.filter(key => key !== removedKey))
        }>
        {value.length < maxCount && !uploadingKey && (
          <>
            <AddTile
              icon="file-pdf-box"
              label={t('documents.chooseFile')}
              onPress={() => addDocument(documentPicker.pickDocument)}
            />
            <AddTile
              icon="camera-plus-outline"
              label={t('documents.takePhoto')}
              onPress={() => addDocument(() => takePhoto().then(convertToFile))}
            />
            <AddTile
              icon="image-plus-outline"
              label={t('documents.choosePhoto')}
              onPress={() =>
                addDocument(() => choosePhoto().then(convertToFile))
              }
            />
          </>
        )}
      </DocumentGrid>
      {isDenied && <CameraDeniedBanner onOpenSettings={openSettings} />}
    </FieldFrame>
  );
};

export default DocumentField;

import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {joinDetails} from '@utils/text';

const FileCard = ({flow: {file, result, chooseFile}}) => {
  const {t} = useTranslation();
  return (
    <RecordCard
      leading={
        <IconCircle icon="file-table-outline" fill="success" size={44} />
      }
      title={file.name}
      subtitle={joinDetails(
        result.sheetNames.length > 1 && result.sheetName,
        t('imports.rowCount', {count: result.rowCount}),
      )}
      trailing={
        <LinkButton label={t('imports.changeFile')} onPress={chooseFile} />
      }
    />
  );
};

export default FileCard;

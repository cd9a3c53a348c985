import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {joinDetails} from '@utils/text';

const FileCard = ({flow: {file, result, chooseFile}, children}) => {
  const {t} = useTranslation();
  return (
    <SectionCard>
      <ListRow
        leading={<IconCircle icon="file-table-outline" fill="success" />}
        title={file.name}
        subtitle={joinDetails(
          result.sheetNames.length > 1 && result.sheetName,
          t('imports.rowCount', {count: result.rowCount}),
        )}
        badge={
          <LinkButton label={t('imports.changeFile')} onPress={chooseFile} />
        }
      />
      {children}
    </SectionCard>
  );
};

export default FileCard;

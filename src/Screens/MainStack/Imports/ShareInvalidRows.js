import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {buildInvalidRowsCsv} from './invalidRows';

const ShareInvalidRows = ({result}) => {
  const {t} = useTranslation();
  const {exportText} = useFileExport();
  return (
    <ListRow
      leading={<Icon name="share-variant-outline" color="link" />}
      title={t('imports.shareInvalidRows', {count: result.invalidRows.length})}
      subtitle={t('imports.shareInvalidRowsHint')}
      onPress={() =>
        exportText({
          text: buildInvalidRowsCsv(result),
          fileName: 'kitproof-rows-to-correct.csv',
        })
      }
    />
  );
};

export default ShareInvalidRows;

import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import IconCircle from '@components/Icons/IconCircle';
import {useTheme} from '@providers/ThemeProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';

const ExportRow = ({title, url}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {exportFile, isExporting} = useFileExport();
  return (
    <ListRow
      leading={<IconCircle icon="tray-arrow-down" />}
      title={title}
      subtitle={t(
        isExporting ? 'personalData.exporting' : 'personalData.exportHint',
      )}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-hidden color={colors.link} />
        ) : undefined
      }
      aria-busy={isExporting}
      onPress={() => exportFile({url, fileName: 'kitproof-personal-data.json'})}
    />
  );
};

export default ExportRow;

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MetricTile from '@components/Cards/MetricTile';
import {formatCount} from '@utils/numbers';
import {IMPORT_ACTIONS} from './importActions';

const ImportCounts = ({result}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {Object.entries(IMPORT_ACTIONS).map(
        ([action, {icon, fill, countKey}]) => (
          <MetricTile
            key={action}
            icon={icon}
            fill={fill}
            value={formatCount(result[countKey])}
            label={t(`imports.actions.${action}`)}
          />
        ),
      )}
    </View>
  );
};

export default ImportCounts;

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 8}});

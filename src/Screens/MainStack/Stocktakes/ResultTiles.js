import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {formatCount} from '@utils/numbers';

const ResultTile = ({count, label, color}) => (
  <Card accessible style={styles.tile}>
    <AppText variant="display" color={count > 0 ? color : 'secondaryText'}>
      {formatCount(count)}
    </AppText>
    <AppText variant="secondary">{label}</AppText>
  </Card>
);

const ResultTiles = ({stocktake}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <ResultTile
        color="success"
        count={stocktake.foundCount}
        label={t('stocktake.found')}
      />
      <ResultTile
        color="danger"
        count={stocktake.missingAssetIds.length}
        label={t('stocktake.missing')}
      />
      <ResultTile
        color="warning"
        count={stocktake.unexpectedAssetIds.length}
        label={t('stocktake.unexpected')}
      />
    </View>
  );
};

export default ResultTiles;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  tile: {flexGrow: 1, minWidth: '28%', gap: 0, padding: 12},
});

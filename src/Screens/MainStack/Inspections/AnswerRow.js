import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ResultBadge from '@components/Badges/ResultBadge';
import PhotoGrid from '@components/Media/PhotoGrid';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {
  isItemAssessed,
  isItemFailed,
  NOT_APPLICABLE,
} from '@domain/inspectionRules';
import {joinDetails} from '@utils/text';
import {describeRange, formatMeasurement} from './describeItem';
import ItemHeading from './ItemHeading';

const getItemResult = (item, value) => {
  if (isItemAssessed(item, value)) {
    return isItemFailed(item, value) ? 'fail' : 'pass';
  }
  return value === NOT_APPLICABLE ? NOT_APPLICABLE : null;
};

/** A submitted answer, with the item as it was asked. */
const AnswerRow = ({item, number, answer: {value, note, photoKeys}}) => {
  const {t} = useTranslation();
  const result = getItemResult(item, value);
  const hasTypedValue =
    ['number', 'text'].includes(item.type) && value !== NOT_APPLICABLE;
  const itemRules = joinDetails(
    item.critical && t('severity.critical'),
    describeRange(item),
  );

  return (
    <View style={styles.row}>
      <ItemHeading badge={result && <ResultBadge result={result} />}>
        <AppText variant="label">{`${number}. ${item.label}`}</AppText>
        {itemRules !== '' && <AppText variant="secondary">{itemRules}</AppText>}
      </ItemHeading>
      {hasTypedValue && (
        <AppText>{formatMeasurement(value, item.unit)}</AppText>
      )}
      {note !== '' && <AppText>{note}</AppText>}
      {photoKeys.length > 0 && <PhotoGrid mediaKeys={photoKeys} />}
    </View>
  );
};

export default AnswerRow;

const styles = StyleSheet.create({row: {gap: 6, paddingVertical: GAP}});

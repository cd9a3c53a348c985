import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import {useStyles} from '@providers/ThemeProvider';
import MismatchListItem from './MismatchListItem';
import {getMismatchKey} from './verifyInSteps';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 25;

const MismatchList = ({mismatches}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(ROWS_PER_PAGE, mismatches.length - rowCount);
  return (
    <View>
      {mismatches.slice(0, rowCount).map(mismatch => (
        <View key={getMismatchKey(mismatch)} style={styles.row}>
          <MismatchListItem mismatch={mismatch} />
        </View>
      ))}
      {nextRowCount > 0 && (
        <LinkButton
          label={t('verification.showMore', {count: nextRowCount})}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </View>
  );
};

export default MismatchList;

const buildStyles = ({colors}) =>
  StyleSheet.create({row: {borderBottomWidth: 1, borderColor: colors.border}});

import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import ProgressBar from '@components/States/ProgressBar';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useTheme} from '@providers/ThemeProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';

const CurrentStageRow = ({progress: {stage, rowCount, fraction}}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isMeasured = fraction !== undefined;
  const label = t(`imports.stages.${stage}`, {count: rowCount});
  useAnnouncement(label);

  return (
    <>
      <ListRow
        leading={
          <ActivityIndicator
            aria-hidden
            color={colors.link}
            style={styles.spinner}
          />
        }
        title={label}
        subtitle={t(`imports.stageHints.${stage}`)}
        badge={
          isMeasured && (
            <AppText variant="section">{`${Math.round(100 * fraction)}%`}</AppText>
          )
        }
      />
      {isMeasured && (
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={label} />
        </View>
      )}
    </>
  );
};

export default CurrentStageRow;

const styles = StyleSheet.create({
  spinner: {width: 24},
  bar: {paddingBottom: GAP},
});

import {StyleSheet, View} from 'react-native';
import ResultBadge from '@components/Badges/ResultBadge';
import SeverityBadge from '@components/Badges/SeverityBadge';
import AppText from '@components/Text/AppText';
import {formatDateTime} from '@utils/dates';

/** The result or severity that `entry` recorded, if any, and its time. */
const AuditEntryFooter = ({entry}) => {
  const {result, severity} = entry.after ?? {};
  return (
    <View style={styles.footer}>
      {result && <ResultBadge result={result} />}
      {severity && <SeverityBadge severity={severity} />}
      <AppText variant="secondary">
        {formatDateTime(entry.at, entry.timeZone)}
      </AppText>
    </View>
  );
};

export default AuditEntryFooter;

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});

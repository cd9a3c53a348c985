import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import ChartAction from './ChartAction';

/**
 * A child of `ChartRow`.
 * @param {{icon: string, message: string} | false} [props.notice] replaces `children` and `action`
 * @param {{label: string, onPress(): void} | false} [props.action] a link under the chart
 */
const ChartCard = ({title, finding, notice, action, children}) => (
  <Card role="group" aria-label={title} style={styles.card}>
    <View>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {Boolean(finding) && <AppText variant="secondary">{finding}</AppText>}
    </View>
    {notice ? (
      <View style={styles.notice}>
        <IconCircle icon={notice.icon} />
        <AppText variant="secondary" style={styles.message}>
          {notice.message}
        </AppText>
      </View>
    ) : (
      <>
        {children}
        {action && <ChartAction {...action} />}
      </>
    )}
  </Card>
);

export default ChartCard;

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 290},
  notice: {flexDirection: 'row', flexGrow: 1, alignItems: 'center', gap: GAP},
  message: {flex: 1},
});

import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {GUTTER} from '@constants/sizing';

const ICONS_BY_STATE = {
  blocking: {name: 'close-circle', color: 'danger'},
  check_required: {name: 'alert-circle', color: 'warning'},
  advisory: {name: 'alert-outline', color: 'warning'},
  pending: {name: 'clock-outline', color: 'secondaryText'},
  met: {name: 'check-circle', color: 'success'},
};

/**
 * @param props.state a requirement's level, or `pending` for one that is neither due nor met
 * @param {{label: string, onPress(): void}} [props.action] the next action, which replaces `onOpen`
 */
const RequirementRow = ({
  state,
  icon = ICONS_BY_STATE[state].name,
  title,
  subtitle,
  action,
  secondaryAction,
  onOpen,
}) => (
  <ListRow
    leading={<Icon size={28} name={icon} color={ICONS_BY_STATE[state].color} />}
    title={title}
    subtitle={subtitle}
    subtitleColor={state === 'blocking' ? 'danger' : undefined}
    badge={
      action && (
        <View style={styles.actions}>
          {secondaryAction && (
            <LinkButton accessibilityHint={title} {...secondaryAction} />
          )}
          <LinkButton accessibilityHint={title} {...action} />
        </View>
      )
    }
    onPress={action ? undefined : onOpen}
  />
);

export default RequirementRow;

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: GUTTER,
  },
});

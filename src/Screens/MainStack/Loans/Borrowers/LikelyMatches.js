import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import Avatar from '@components/Icons/Avatar';
import AppText from '@components/Text/AppText';
import {CONTROL_RADIUS, GAP} from '@constants/sizing';
import {findLikelyMatches} from '@domain/borrowers';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {describeUserRole} from '@utils/describeUserRole';
import {joinLines} from '@utils/text';

const MAX_MATCH_COUNT = 3;

/** The existing users who resemble the form's `name` or `phone`. A deactivated one is shown but cannot be selected. */
const LikelyMatches = ({onSelect}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {values, isSubmitting} = useFormikContext();
  const matches = findLikelyMatches(useLookup('user').list, values);
  // While the form is submitted, the new borrower would match themself.
  if (matches.length === 0 || isSubmitting) {
    return null;
  }

  return (
    <View aria-live="polite" style={styles.box}>
      <AppText variant="cardTitle">{t('borrower.matches')}</AppText>
      {matches.slice(0, MAX_MATCH_COUNT).map(user => (
        <ListRow
          key={user.id}
          leading={
            <Avatar
              name={user.name}
              size={36}
              fill={user.active ? 'primary' : 'neutral'}
            />
          }
          title={user.storedName}
          subtitle={joinLines(
            describeUserRole(user),
            user.phone,
            !user.active && t('people.statuses.deactivated'),
          )}
          onPress={user.active ? () => onSelect(user.id) : undefined}
        />
      ))}
    </View>
  );
};

export default LikelyMatches;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    box: {
      paddingHorizontal: GAP,
      paddingTop: 10,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.tint,
    },
  });

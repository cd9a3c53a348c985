import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import Card from './Card';

/**
 * A card whose children are rows with dividers between them.
 * @param {{label: string, onPress(): void}} [props.action] a link beside the title
 */
const SectionCard = ({title, caption, action, style, children}) => {
  const styles = useStyles(buildStyles);
  return (
    <Card style={[styles.card, style]}>
      {Boolean(title) && (
        <View style={styles.heading}>
          <AppText variant="section" role="heading" style={styles.title}>
            {title}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="secondary" style={styles.caption}>
              {caption}
            </AppText>
          )}
          {action && (
            <LinkButton
              aria-label={`${action.label}: ${title}`}
              style={styles.action}
              {...action}
            />
          )}
        </View>
      )}
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          style={(index > 0 || Boolean(title)) && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
};

export default SectionCard;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    card: {gap: 0, paddingVertical: 2},
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      columnGap: GAP,
      minHeight: 50,
    },
    title: {flexGrow: 1, maxWidth: '100%', paddingVertical: 6},
    caption: {paddingVertical: 6},
    action: {alignItems: 'flex-end', marginLeft: 'auto'},
    dividedRow: {borderTopWidth: 1, borderColor: colors.border},
  });

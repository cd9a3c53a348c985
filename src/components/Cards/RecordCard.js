import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import Card from './Card';

/** An item of a list screen: a picture, two lines of text, then badges with a short note. */
const RecordCard = ({
  leading,
  title,
  subtitle,
  canTruncateSubtitle = true,
  badges,
  note,
  isNoteUrgent = false,
  trailing,
  ...cardProps
}) => {
  const maxLineCount = Math.round(2 * useFontScale());
  return (
    <Card style={styles.card} {...cardProps}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            numberOfLines={canTruncateSubtitle ? maxLineCount : undefined}>
            {subtitle}
          </AppText>
        )}
        {Boolean(badges || note) && (
          <View style={styles.badges}>
            {badges}
            {Boolean(note) && (
              <AppText
                variant={isNoteUrgent ? 'emphasis' : 'secondary'}
                color={isNoteUrgent ? 'danger' : undefined}
                style={styles.note}>
                {note}
              </AppText>
            )}
          </View>
        )}
      </View>
      {trailing}
    </Card>
  );
};

export default RecordCard;

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 12},
  texts: {flex: 1},
  note: {flexShrink: 1},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 5,
  },
});

import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';

const PhotoColumn = ({caption, children}) => {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.column}>
      <View style={styles.frame}>{children}</View>
      <AppText variant="secondary" align="center">
        {caption}
      </AppText>
    </View>
  );
};

/** The captured photo, and `children` beside it in a frame of the same size. */
const PhotoPair = ({photoUri, caption, children}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.row}>
      <PhotoColumn caption={t('identify.yourPhoto')}>
        <Image
          alt={t('identify.yourPhoto')}
          source={{uri: photoUri}}
          style={styles.photo}
        />
      </PhotoColumn>
      <PhotoColumn caption={caption}>{children}</PhotoColumn>
    </View>
  );
};

export default PhotoPair;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: 10},
    column: {flex: 1, gap: 6},
    frame: {
      justifyContent: 'center',
      aspectRatio: 0.9,
      overflow: 'hidden',
      borderRadius: 10,
      backgroundColor: colors.placeholder,
    },
    photo: {width: '100%', height: '100%'},
  });

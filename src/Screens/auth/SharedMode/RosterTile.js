import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import Avatar from '@components/Icons/Avatar';
import AppText from '@components/Text/AppText';

const RosterTile = ({user, hasOpenScreens, onPress}) => {
  const {t} = useTranslation();
  const {name, details, sessionId} = user;
  return (
    <Card isSelected={hasOpenScreens} style={styles.tile} onPress={onPress}>
      <Avatar name={name} size={44} fill={sessionId ? 'primary' : 'neutral'} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{name}</AppText>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
        {hasOpenScreens && (
          <AppText variant="secondary">{t('roster.resume')}</AppText>
        )}
        {!sessionId && (
          <AppText variant="secondary" color="warning">
            {t('roster.needsPassword')}
          </AppText>
        )}
      </View>
    </Card>
  );
};

export default RosterTile;

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
});

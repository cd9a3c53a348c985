import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';

/** @param [props.isWide] puts the icon beside the text and not above it */
const MoreTile = ({route: {name, tile}, isWide, onPress}) => {
  const {t} = useTranslation();
  const label = t(`routes.${name}`);
  const hint = t(`tileHints.${name}`);
  return (
    <Card
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.tile, isWide && styles.wideTile]}
      onPress={onPress}>
      <IconCircle icon={tile.icon} fill={tile.fill} size={isWide ? 52 : 42} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{label}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
    </Card>
  );
};

export default MoreTile;

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 8, padding: 12},
  wideTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 24,
  },
  texts: {flexShrink: 1},
});

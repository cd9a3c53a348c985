import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {READINESS_STYLES} from '@components/Badges/ReadinessBadge';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {CARD_PADDING, CARD_RADIUS, GAP} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useTheme} from '@providers/ThemeProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';

const ReadinessBanner = ({readiness, reason}) => {
  const {t} = useTranslation();
  const {fill, icon} = READINESS_STYLES[readiness];
  const {background, foreground} = useTheme().fills[fill];
  const title = t(`readiness.${readiness}`);
  const isBlocked = fill === 'danger';
  useAnnouncement(isBlocked && `${title}. ${reason}`);

  return (
    <View
      role={isBlocked ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: background}]}>
      <Icon name={icon} size={42} color={foreground} />
      <View style={styles.texts}>
        <AppText
          variant="title"
          color={foreground}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color={foreground}>{reason}</AppText>
      </View>
    </View>
  );
};

export default ReadinessBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
  },
  texts: {flex: 1},
});

import {StyleSheet} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';

/** A `LinkButton` for the `actions` of a `ScreenHeader`. */
const HeaderLink = props => (
  <LinkButton
    {...props}
    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    style={styles.link}
  />
);

export default HeaderLink;

const styles = StyleSheet.create({link: {paddingHorizontal: 8}});

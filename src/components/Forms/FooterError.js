import {StyleSheet} from 'react-native';
import Banner from '@components/Banners/Banner';

/** Shows `message`, if there is one, on its own row above the buttons of a screen's or sheet's footer. */
const FooterError = ({message}) =>
  message ? (
    <Banner tone="danger" message={message} style={styles.banner} />
  ) : null;

export default FooterError;

const styles = StyleSheet.create({banner: {width: '100%'}});

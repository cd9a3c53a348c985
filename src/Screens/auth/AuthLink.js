import {StyleSheet} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';

const AuthLink = props => <LinkButton {...props} style={styles.link} />;

export default AuthLink;

const styles = StyleSheet.create({link: {alignSelf: 'center'}});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {useMediaUri} from '@utils/Hooks/useMediaUri';

/** A signature above its signer's name. `signatureKey` is null if the user may not see it. */
const StoredSignature = ({signatureKey, signerId, aspectRatio = 2}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const signer = useLookup('user').byId[signerId];
  const isLoaded = Boolean(useMediaUri(signatureKey, 'thumbnail').uri);
  return (
    <>
      {signatureKey ? (
        <StoredImage
          mediaKey={signatureKey}
          resolution="full"
          resizeMode="contain"
          style={[styles.frame, {aspectRatio}, isLoaded && styles.signature]}
        />
      ) : (
        <View style={[styles.frame, {aspectRatio}, styles.hiddenSignature]}>
          <Icon name="lock-outline" size={20} color="secondaryText" />
          <AppText
            variant="badge"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.2}>
            {t('signature.private')}
          </AppText>
        </View>
      )}
      <AppText variant="secondary">
        {t('signature.signedBy', {name: signer?.name})}
      </AppText>
    </>
  );
};

export default StoredSignature;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 10,
    },
    signature: {backgroundColor: colors.signatureBackground},
    hiddenSignature: {alignItems: 'center', justifyContent: 'center'},
  });

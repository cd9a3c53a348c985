import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import {GUTTER, READABLE_WIDTH} from '@constants/sizing';
import AssetSearchList from '@screens/MainStack/Assets/AssetSearchList';
import IdentifyLayout from './IdentifyLayout';

const FALLBACK_ICONS = {
  noMatch: 'image-search-outline',
  offline: 'camera-off-outline',
  timeout: 'timer-sand',
  failed: 'alert-outline',
};

const SearchStep = ({fallbackReason, headerAction, onSelect}) => {
  const {t} = useTranslation();
  return (
    <IdentifyLayout title={t('identify.search')} headerAction={headerAction}>
      {fallbackReason && (
        <View style={styles.notice}>
          <Banner
            icon={FALLBACK_ICONS[fallbackReason]}
            title={t(`identify.fallback.${fallbackReason}`)}
            message={t('identify.fallbackHint')}
          />
        </View>
      )}
      <AssetSearchList onSelect={onSelect} />
    </IdentifyLayout>
  );
};

export default SearchStep;

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
  },
});

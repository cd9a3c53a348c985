import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';

/** Warns that `unsafeAsset` is out of service. It is `selectedAsset` or one of its look-alikes. */
const BlockedCandidateBanner = ({unsafeAsset, selectedAsset}) => {
  const {t} = useTranslation();
  const {assetTag, name, isBlockUnsubmitted} = selectedAsset;
  return unsafeAsset.id === selectedAsset.id ? (
    <DoNotUseBanner
      message={
        isBlockUnsubmitted
          ? t('assetBanner.unsubmittedFault', {name})
          : t('identify.outOfService', {assetTag})
      }
    />
  ) : (
    <Banner
      tone="danger"
      icon="tag-outline"
      title={t('identify.unsafeLookAlike', {assetTag: unsafeAsset.assetTag})}
      message={t('identify.checkTag', {assetTag})}
    />
  );
};

export default BlockedCandidateBanner;

import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {findLookAlikes, isLabelMatch} from './candidates';

const CandidateNotices = ({candidates, selected}) => {
  const {t} = useTranslation();
  const {assetTag, status} = selected.asset;
  const lookAlikes = findLookAlikes(candidates, selected);
  const unsafeLookAlike = lookAlikes.find(
    asset => asset.status === 'out_of_service',
  );
  const hasLabel = isLabelMatch(selected);
  const ambiguity = t(
    hasLabel ? 'identify.severalLabels' : 'identify.lookAlikes',
  );

  return (
    <>
      {status === 'out_of_service' && (
        <Banner
          tone="danger"
          icon="cancel"
          title={t('assetBanner.doNotUse')}
          message={t('identify.outOfService', {assetTag})}
        />
      )}
      {lookAlikes.length > 0 && (
        <Banner
          tone={unsafeLookAlike ? 'danger' : 'warning'}
          icon="tag-outline"
          title={
            unsafeLookAlike
              ? t('identify.unsafeLookAlike', {
                  assetTag: unsafeLookAlike.assetTag,
                })
              : ambiguity
          }
          message={t('identify.checkTag', {assetTag})}
        />
      )}
      {lookAlikes.length === 0 && hasLabel && (
        <Banner icon="qrcode" message={t('identify.labelRead', {assetTag})} />
      )}
    </>
  );
};

export default CandidateNotices;

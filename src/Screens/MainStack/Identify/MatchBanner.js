import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {findSimilarAssets, isLabelMatch} from './candidates';

/** Says that `selected` could be mistaken for another candidate, or that its label was read. */
const MatchBanner = ({candidates, selected}) => {
  const {t} = useTranslation();
  const {assetTag} = selected.asset;
  const hasLabel = isLabelMatch(selected);

  if (findSimilarAssets(candidates, selected).length > 0) {
    return (
      <Banner
        tone="warning"
        icon="tag-outline"
        title={t(
          hasLabel ? 'identify.severalLabels' : 'identify.similarAssets',
        )}
        message={t('identify.checkTag', {assetTag})}
      />
    );
  }
  return hasLabel ? (
    <Banner icon="qrcode" message={t('identify.labelRead', {assetTag})} />
  ) : null;
};

export default MatchBanner;

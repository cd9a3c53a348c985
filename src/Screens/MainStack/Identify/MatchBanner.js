import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {
  findPreselectedCandidate,
  hasLookAlikes,
  isLabelMatch,
} from './candidates';

const getWarningKey = candidates => {
  if (candidates.some(isLabelMatch)) {
    return 'identify.severalLabels';
  }
  return hasLookAlikes(candidates)
    ? 'identify.lookAlikes'
    : 'identify.uncertainMatch';
};

/** Says why no candidate was preselected, or that a label was read. */
const MatchBanner = ({candidates, selected, scanAction}) => {
  const {t} = useTranslation();
  const assetTag = selected?.asset.assetTag;

  if (!findPreselectedCandidate(candidates)) {
    return (
      <Banner
        tone="warning"
        icon="tag-outline"
        title={t(getWarningKey(candidates), {count: candidates.length})}
        message={
          selected
            ? t('identify.checkTag', {assetTag})
            : t('identify.chooseByTag')
        }
        action={scanAction}
      />
    );
  }
  return isLabelMatch(selected) ? (
    <Banner icon="qrcode" message={t('identify.labelRead', {assetTag})} />
  ) : null;
};

export default MatchBanner;

import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {describeRestriction} from '@utils/describeRestriction';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';

/** Warns that `blockedAsset` must not be used. `selectedAsset` is the same asset, another or undefined. */
const BlockedCandidateBanner = ({blockedAsset, selectedAsset, scanAction}) => {
  const {t} = useTranslation();
  const [restriction] = useRestrictions(blockedAsset).restrictions;
  const issue = useLocalRecord('issue', restriction.refId);
  return blockedAsset.id === selectedAsset?.id ? (
    <DoNotUseBanner
      message={describeRestriction(restriction, {
        asset: blockedAsset,
        issues: issue ? [issue] : [],
      })}
    />
  ) : (
    <Banner
      tone="danger"
      icon="tag-outline"
      title={t(
        selectedAsset
          ? 'identify.blockedCandidate'
          : 'identify.blockedUnselected',
        {assetTag: blockedAsset.assetTag},
      )}
      message={
        selectedAsset
          ? t('identify.checkTag', {assetTag: selectedAsset.assetTag})
          : t('identify.chooseByTag')
      }
      action={scanAction}
    />
  );
};

export default BlockedCandidateBanner;

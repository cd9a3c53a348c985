import FindingBanners from '@components/Drafts/FindingBanners';

/** Says which drafts on this device find `asset` unsafe. */
const BlockingDraftBanner = ({asset}) =>
  asset.blockingDraftKey ? (
    <FindingBanners isIncluded={finding => finding.assetId === asset.id} />
  ) : null;

export default BlockingDraftBanner;

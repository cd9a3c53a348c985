import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {isInService, needsRecheck} from '@utils/describeAssetState';

/** True if resolving `issue` returned `asset` to service and nobody has checked it since. */
export const isRecheckOffered = (issue, asset) =>
  issue.isBlocking &&
  issue.status === 'resolved' &&
  Boolean(asset) &&
  isInService(asset) &&
  needsRecheck(asset);

/** States what a blocking issue now means for its asset. */
const IssueBanner = ({issue, asset}) => {
  const {t} = useTranslation();
  if (issue.status !== 'resolved') {
    return (
      <DoNotUseBanner
        message={t(
          issue.isUnsent
            ? 'issueDetail.blockingUnsent'
            : 'issueDetail.blocking',
        )}
      />
    );
  }
  if (asset?.isBlockUnsubmitted) {
    return <BlockingDraftBanner asset={asset} />;
  }
  if (asset?.status === 'out_of_service') {
    return (
      <Banner
        tone="danger"
        icon="cancel"
        title={t('issueDetail.stillBlocked')}
        message={t('issueDetail.stillBlockedHint')}
      />
    );
  }
  return isRecheckOffered(issue, asset) ? (
    <Banner
      tone="warning"
      icon="wrench-outline"
      title={t('issueDetail.recheckDue')}
      message={t('issueDetail.recheckDueHint')}
    />
  ) : null;
};

export default IssueBanner;

import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {getReadiness, hasSubmittedBlock} from '@domain/restrictions';
import {describeRestriction} from '@utils/describeRestriction';

/** True if `issue` is a resolved block, and the `restrictions` of its asset leave only inspections to do. */
export const isReinspectionOffered = (issue, restrictions) =>
  issue.isBlocking &&
  issue.status === 'resolved' &&
  getReadiness(restrictions) !== 'blocked' &&
  restrictions.some(({code}) => code === 'reinspection_due');

/** States what a blocking issue now means for its asset, which has `restrictions`. */
const IssueBanner = ({issue, asset, restrictions}) => {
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
  if (hasSubmittedBlock(restrictions)) {
    return (
      <Banner
        tone="danger"
        icon="cancel"
        title={t('issueDetail.stillBlocked')}
        message={t('issueDetail.stillBlockedHint', {
          reason: describeRestriction(restrictions[0], {asset}),
        })}
      />
    );
  }
  if (getReadiness(restrictions) === 'blocked') {
    return <BlockingDraftBanner asset={asset} />;
  }
  return isReinspectionOffered(issue, restrictions) ? (
    <Banner
      tone="warning"
      icon="wrench-outline"
      title={t('issueDetail.reinspectionDue')}
      message={t('issueDetail.reinspectionDueHint')}
    />
  ) : null;
};

export default IssueBanner;

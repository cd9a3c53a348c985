import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import Banner from '@components/Banners/Banner';
import SectionCard from '@components/Cards/SectionCard';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {getCurrentTimestamp} from '@utils/clock';
import {useHasReportedIssue} from '@utils/Hooks/useHasReportedIssue';
import {listRecordsByIds} from '@sync/queries/records';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {hasScoreDecreased, isUnserviceable} from '@domain/loanRules';
import {isBlocked} from '@domain/restrictions';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {describeReturnReview} from '../describeReturnReview';
import AssetRow from '../Signing/AssetRow';
import ResultScreen from '../Signing/ResultScreen';
import {useLoanLookups} from '../useLoanLookups';

// The server opens the issue for an unserviceable item.
const needsIssueOffer = loan =>
  hasScoreDecreased(loan) && !isUnserviceable(loan.returnCondition);

const IssueOffer = ({loan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [offeredAt] = useState(getCurrentTimestamp);
  const isReported = useHasReportedIssue(loan.assetId, offeredAt);
  const {title, message, issueParams} = describeReturnReview(loan, loan.asset);
  const reportIssue = () =>
    navigation.navigate(ROUTES.REPORT_ISSUE, issueParams);
  return isReported ? (
    <Banner
      tone="success"
      title={title}
      message={t('loanReturn.issueReported')}
    />
  ) : (
    <Banner
      tone="warning"
      icon="trending-down"
      title={title}
      message={message}
      action={{label: t('assetDetail.reportIssue'), onPress: reportIssue}}
    />
  );
};

const describeOutcome = (t, {loans, assets, borrowerName, at}) => {
  const blockedNames = assets
    .filter(asset => isBlocked(asset, {at}))
    .map(asset => asset.name);
  return blockedNames.length > 0
    ? {
        icon: 'hand-back-right-outline',
        fill: 'danger',
        title: t('loanReturn.returnedBlocked'),
        message: t('loanReturn.blockedHint', {
          count: blockedNames.length,
          names: blockedNames.join(', '),
        }),
      }
    : {
        icon: 'check-bold',
        fill: 'primary',
        title: t('loanReturn.returned'),
        message: t('loanReturn.returnedHint', {
          count: loans.length,
          name: borrowerName,
        }),
      };
};

const ReturnResult = ({loans, children}) => {
  const {t} = useTranslation();
  const {borrowerName} = useLoanLookups(loans[0]);
  const at = useCurrentMinute();
  const assetIds = [...new Set(loans.map(loan => loan.assetId))];
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds);
  if (!assets) {
    return <PendingScreen title={t('loanReturn.title')} />;
  }

  return (
    <ResultScreen
      title={t('loanReturn.title')}
      assets={assets}
      outcome={describeOutcome(t, {loans, assets, borrowerName, at})}>
      {assets.map(asset => (
        <BlockingDraftBanner key={asset.id} asset={asset} />
      ))}
      {loans.filter(needsIssueOffer).map(loan => (
        <IssueOffer key={loan.id} loan={loan} />
      ))}
      <SectionCard>
        {assets.map(asset => (
          <AssetRow
            key={asset.id}
            asset={asset}
            badge={<ReadinessBadge asset={asset} />}
          />
        ))}
      </SectionCard>
      {children}
    </ResultScreen>
  );
};

export default ReturnResult;

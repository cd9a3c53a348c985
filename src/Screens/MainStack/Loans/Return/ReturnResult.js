import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Banner from '@components/Banners/Banner';
import SectionCard from '@components/Cards/SectionCard';
import {describeCondition} from '@components/Condition/conditionScores';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {useHasReportedIssue} from '@utils/Hooks/useHasReportedIssue';
import {listRecordsByIds} from '@sync/queries/records';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {hasConditionFallen, isUnserviceable} from '@domain/loanRules';
import AssetRow from '../Signing/AssetRow';
import ResultScreen from '../Signing/ResultScreen';
import {useLoanLookups} from '../useLoanLookups';

// The server opens the issue for an unserviceable item.
const needsIssueOffer = loan =>
  hasConditionFallen(loan) && !isUnserviceable(loan.returnCondition);

const IssueOffer = ({loan: {asset, outCondition, returnCondition}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [offeredAt] = useState(() => new Date().toISOString());
  const isReported = useHasReportedIssue(asset.id, offeredAt);
  const title = t('loanReturn.worse', {name: asset.name});
  const message = t('loanReturn.worseHint', {
    before: describeCondition(outCondition.score),
    after: describeCondition(returnCondition.score),
  });
  const reportIssue = () =>
    navigation.navigate(ROUTES.REPORT_ISSUE, {
      assetId: asset.id,
      description: `${title}. ${message}`,
      photoKeys: returnCondition.photoKeys,
    });
  return isReported ? (
    <Banner
      tone="success"
      title={title}
      message={t('inspectionResult.reported')}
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

const describeOutcome = (t, {loans, assets, borrowerName}) => {
  const unsafeNames = assets
    .filter(asset => asset.status === 'out_of_service')
    .map(asset => asset.name);
  return unsafeNames.length > 0
    ? {
        icon: 'hand-back-right-outline',
        fill: 'danger',
        title: t('loanReturn.returnedUnsafe'),
        message: t('loanReturn.staysOut', {
          count: unsafeNames.length,
          names: unsafeNames.join(', '),
        }),
      }
    : {
        icon: 'check-bold',
        fill: 'success',
        title: t('loanReturn.returned'),
        message: t('loanReturn.returnedHint', {
          count: loans.length,
          name: borrowerName,
        }),
      };
};

const ReturnResult = ({loans}) => {
  const {t} = useTranslation();
  const {borrowerName} = useLoanLookups(loans[0]);
  const assetIds = [...new Set(loans.map(loan => loan.assetId))];
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds);
  if (!assets) {
    return <PendingScreen title={t('loanReturn.title')} />;
  }

  return (
    <ResultScreen
      title={t('loanReturn.title')}
      assets={assets}
      outcome={describeOutcome(t, {loans, assets, borrowerName})}>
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
            badge={<AssetStatusBadge status={asset.status} />}
          />
        ))}
      </SectionCard>
    </ResultScreen>
  );
};

export default ReturnResult;

import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import UnauthorisedBanner from '@components/Banners/UnauthorisedBanner';
import DeletedAssetRow from '@components/Cards/DeletedAssetRow';
import DetailRow from '@components/Cards/DetailRow';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {formatDateTime, isPast} from '@utils/dates';
import {joinDetails} from '@utils/text';
import {describeBlock, getRequestState, isRequestOpen} from '@domain/loanRules';
import {hasSubmittedBlock} from '@domain/restrictions';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {useLoanLookups} from '../useLoanLookups';
import LoanRequestBadge from './LoanRequestBadge';
import LoanRequestRow from './LoanRequestRow';
import RequestAvailability from './RequestAvailability';

const NextStepBanner = ({loanRequest, asset}) => {
  const {t} = useTranslation();
  const {borrowerUserId} = loanRequest;
  const {restrictions, readiness, userBlockReason} = useUserRestrictions(
    asset,
    borrowerUserId,
  );
  if (readiness !== 'blocked') {
    const state = getRequestState(loanRequest);
    return userBlockReason ? (
      <UnauthorisedBanner asset={asset} userId={borrowerUserId} />
    ) : (
      <Banner message={t(`loanRequest.hints.${state}`)} />
    );
  }
  return hasSubmittedBlock(restrictions) ? (
    <DoNotUseBanner message={describeBlock(asset, restrictions)} />
  ) : (
    <BlockingDraftBanner asset={asset} />
  );
};

const LoanRequestSummary = ({loanRequest, asset, bookingRequests}) => {
  const {t} = useTranslation();
  const {assetId, requestedAt, dueAt, note, decidedBy, decisionReason} =
    loanRequest;
  const {borrowerName, timeZone} = useLoanLookups(loanRequest);
  const usersById = useLookup('user').byId;
  const supervisor = usersById[decidedBy];
  const canceller = usersById[loanRequest.cancelledBy];
  const otherRequests = bookingRequests.slice(1);
  const {startAt} = loanRequest;
  const isDeclined = loanRequest.status === 'declined';
  return (
    <>
      {isRequestOpen(loanRequest) && (
        <NextStepBanner loanRequest={loanRequest} asset={asset} />
      )}
      <LinkedAssetCard assetId={assetId} />
      {asset && isRequestOpen(loanRequest) && !isPast(dueAt) && (
        <RequestAvailability
          loanRequest={loanRequest}
          asset={asset}
          bookingRequests={bookingRequests}
        />
      )}
      {otherRequests.length > 0 && (
        <SectionCard title={t('booking.otherItems')}>
          {otherRequests.map(request => (
            <LoanRequestRow key={request.id} loanRequest={request} />
          ))}
        </SectionCard>
      )}
      <SectionCard>
        {asset === null && <DeletedAssetRow record={loanRequest} />}
        <DetailRow label={t('loanRequest.status')}>
          <LoanRequestBadge loanRequest={loanRequest} />
        </DetailRow>
        <DetailRow label={t('loans.borrower')} value={borrowerName} />
        <DetailRow
          label={t('loanRequest.requestedAt')}
          value={formatDateTime(requestedAt, timeZone)}
        />
        {startAt !== requestedAt && (
          <DetailRow
            label={t('booking.from')}
            value={formatDateTime(startAt, timeZone)}
          />
        )}
        <DetailRow
          label={t('loans.dueBack')}
          value={formatDateTime(dueAt, timeZone)}
        />
        {Boolean(note) && (
          <DetailRow label={t('loanRequest.note')} value={note} />
        )}
        {supervisor && (
          <DetailRow
            label={t(
              isDeclined ? 'loanRequest.declinedBy' : 'loanRequest.approvedBy',
            )}
            value={supervisor.name}
          />
        )}
        {Boolean(decisionReason) && (
          <DetailRow label={t('loanRequest.reason')} value={decisionReason} />
        )}
        {canceller && (
          <DetailRow
            label={t('booking.cancelledBy')}
            value={joinDetails(
              canceller.name,
              formatDateTime(loanRequest.cancelledAt, timeZone),
            )}
          />
        )}
      </SectionCard>
    </>
  );
};

export default LoanRequestSummary;

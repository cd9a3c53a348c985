import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import UnfinishableDraftBanner from '@components/Drafts/UnfinishableDraftBanner';
import PendingScreen from '@components/States/PendingScreen';
import {useHasRole} from '@providers/AccountContext';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {getLendDraftId} from '@domain/lendDraft';
import {getRequestState} from '@domain/loanRules';
import ResultScreen from '../Signing/ResultScreen';
import LendFlow from './LendFlow';
import LendResult from './LendResult';
import {useHandover} from './useHandover';
import {useHandoverTitle} from './useHandoverTitle';
import {useLendDraftKey} from './useLendDraftKey';

const HandoverLoader = ({draftKey, assetId, loanRequest, onFinished}) => {
  const title = useHandoverTitle();
  const handover = useHandover({draftKey, assetId, loanRequest});
  // During the first pull, a request can arrive before its asset.
  const isLoaded = handover && (!loanRequest || handover.items.length > 0);
  return isLoaded ? (
    <LendFlow handover={handover} onFinished={onFinished} />
  ) : (
    <PendingScreen title={title} />
  );
};

/**
 * Route parameters: `assetId`, and `loanRequestId` of its approved request. Staff need both.
 * `draftKey` alone resumes a stored draft.
 */
const LendEquipment = ({route}) => {
  const {t} = useTranslation();
  const {assetId, loanRequestId} = route.params ?? {};
  const title = useHandoverTitle();
  const isSupervisor = useHasRole('supervisor');
  const draftKey = useLendDraftKey(route.params ?? {});
  const loanRequest = useLocalRecord(
    'loanRequest',
    loanRequestId ?? (draftKey && getLendDraftId(draftKey)),
  );
  const [result, setResult] = useState(null);

  if (result) {
    return <LendResult {...result} />;
  }
  if (!draftKey || loanRequest === undefined) {
    return <PendingScreen title={title} />;
  }
  const isApproved = loanRequest
    ? getRequestState(loanRequest) === 'approved'
    : isSupervisor && !loanRequestId;
  return isApproved ? (
    <HandoverLoader
      key={`${draftKey}:${loanRequest?.id}`}
      draftKey={draftKey}
      assetId={assetId}
      loanRequest={loanRequest}
      onFinished={setResult}
    />
  ) : (
    <ResultScreen
      title={title}
      outcome={{
        icon: 'lock-outline',
        title: t('lend.notApproved'),
        message: t('errors.loan_not_approved'),
      }}>
      <UnfinishableDraftBanner draftKey={draftKey} />
    </ResultScreen>
  );
};

export default LendEquipment;

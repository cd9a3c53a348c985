import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import {useHasRole} from '@providers/AccountContext';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {getRequestState} from '@domain/loanRules';
import ResultScreen from '../Signing/ResultScreen';
import LendFlow from './LendFlow';
import LendResult from './LendResult';
import {useHandover} from './useHandover';
import {useHandoverTitle} from './useHandoverTitle';

const HandoverLoader = ({assetId, loanRequest, onFinished}) => {
  const title = useHandoverTitle();
  const handover = useHandover({assetId, loanRequest});
  // During the first pull, a request can arrive before its asset.
  const isLoaded = handover && (!loanRequest || handover.items.length > 0);
  return isLoaded ? (
    <LendFlow handover={handover} onFinished={onFinished} />
  ) : (
    <PendingScreen title={title} />
  );
};

/** Route parameters: `assetId`, and `loanRequestId` of its approved request. Staff need both. */
const LendEquipment = ({route}) => {
  const {t} = useTranslation();
  const {assetId, loanRequestId} = route.params ?? {};
  const title = useHandoverTitle();
  const isSupervisor = useHasRole('supervisor');
  const loanRequest = useLocalRecord('loanRequest', loanRequestId);
  const [result, setResult] = useState(null);

  if (result) {
    return <LendResult {...result} />;
  }
  if (loanRequest === undefined) {
    return <PendingScreen title={title} />;
  }
  const isApproved = loanRequestId
    ? loanRequest && getRequestState(loanRequest) === 'approved'
    : isSupervisor;
  return isApproved ? (
    <HandoverLoader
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
      }}
    />
  );
};

export default LendEquipment;

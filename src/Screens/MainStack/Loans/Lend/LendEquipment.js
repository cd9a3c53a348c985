import {useState} from 'react';
import PendingScreen from '@components/States/PendingScreen';
import {getLendDraftId} from '@domain/lendDraft';
import {useHasRole} from '@providers/AccountContext';
import LendFlow from './LendFlow';
import LendResult from './LendResult';
import UncollectableRequest from './UncollectableRequest';
import {useHandover} from './useHandover';
import {useHandoverRequests} from './useHandoverRequests';
import {useHandoverTitle} from './useHandoverTitle';
import {useLendDraftKey} from './useLendDraftKey';

const HandoverLoader = ({onFinished, ...handoverOptions}) => {
  const title = useHandoverTitle();
  const handover = useHandover(handoverOptions);
  // During the first pull, a request can arrive before its asset.
  const isLoaded =
    handover && (!handover.loanRequest || handover.items.length > 0);
  return isLoaded ? (
    <LendFlow handover={handover} onFinished={onFinished} />
  ) : (
    <PendingScreen title={title} />
  );
};

const getInitialValues = ({assetId, borrowerUserId = ''}, bookingRequests) =>
  bookingRequests.length > 0
    ? {
        assetIds: bookingRequests.map(request => request.assetId),
        borrowerUserId: bookingRequests[0].borrowerUserId,
      }
    : {assetIds: assetId ? [assetId] : [], borrowerUserId};

/**
 * Route parameters: `assetId` and `borrowerUserId`, or the `loanRequestId` of an approved request, which Staff need.
 * `draftKey` alone resumes a stored draft.
 */
const LendEquipment = ({route: {params = {}}}) => {
  const title = useHandoverTitle();
  const isSupervisor = useHasRole('supervisor');
  const draftKey = useLendDraftKey(params);
  const requestId =
    params.loanRequestId ?? (draftKey && getLendDraftId(draftKey));
  const bookingRequests = useHandoverRequests(requestId);
  const [result, setResult] = useState(null);

  if (result) {
    return <LendResult {...result} />;
  }
  if (!draftKey || !bookingRequests) {
    return <PendingScreen title={title} />;
  }
  const isCollection = bookingRequests.length > 0;
  const isDirectLoan = isSupervisor && !params.loanRequestId;
  return isCollection || isDirectLoan ? (
    <HandoverLoader
      key={`${draftKey}:${isCollection}`}
      draftKey={draftKey}
      initialValues={getInitialValues(params, bookingRequests)}
      bookingRequests={bookingRequests}
      onFinished={setResult}
    />
  ) : (
    <UncollectableRequest draftKey={draftKey} />
  );
};

export default LendEquipment;

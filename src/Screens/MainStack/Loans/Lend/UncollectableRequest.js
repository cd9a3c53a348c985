import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetLoanRequestQuery} from '@api/loansApi';
import ActionButton from '@components/Buttons/ActionButton';
import UnfinishableDraftBanner from '@components/Drafts/UnfinishableDraftBanner';
import PendingScreen from '@components/States/PendingScreen';
import {getLendDraftId} from '@domain/lendDraft';
import {getRequestState} from '@domain/loanRules';
import {useHasRole} from '@providers/AccountContext';
import {listOpenLoans} from '@sync/queries/loans';
import {formatDate} from '@utils/dates';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import ResultScreen from '../Signing/ResultScreen';
import {useLoanLookups} from '../useLoanLookups';
import {useHandoverTitle} from './useHandoverTitle';

const ICONS_BY_STATE = {
  requested: 'lock-outline',
  approved: 'calendar-clock-outline',
  fulfilled: 'check-bold',
  declined: 'close-circle-outline',
  cancelled: 'minus-circle-outline',
  expired: 'clock-remove-outline',
  closed: 'minus-circle-outline',
};

/** A closed request leaves the device, so offline only its loan can show what became of it. */
const findState = ({loanRequest, hasLoan, error}) => {
  if (hasLoan) {
    return 'fulfilled';
  }
  if (loanRequest) {
    return getRequestState(loanRequest);
  }
  return error && (error.status === 404 ? 'requested' : 'closed');
};

/** Says why the request of the draft with `draftKey` cannot be handed over now. */
const UncollectableRequest = ({draftKey}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = useHandoverTitle();
  const isSupervisor = useHasRole('supervisor');
  const id = getLendDraftId(draftKey);
  const {record: loanRequest, error} = useClosableRecord(
    'loanRequest',
    id,
    useGetLoanRequestQuery,
  );
  const loans = useLocalQuery(listOpenLoans, {loanRequestId: id});
  const {timeZone} = useLoanLookups(loanRequest ?? {});
  const state =
    loans && findState({loanRequest, hasLoan: loans.length > 0, error});
  if (!state) {
    return <PendingScreen title={title} />;
  }

  // The same draft opens, so its photos are kept.
  const lendWithoutRequest = () =>
    navigation.setParams({
      loanRequestId: undefined,
      borrowerUserId: loanRequest.borrowerUserId,
    });
  const startDay = loanRequest && formatDate(loanRequest.startAt, timeZone);
  return (
    <ResultScreen
      title={title}
      outcome={{
        icon: ICONS_BY_STATE[state],
        title: t(`collection.titles.${state}`),
        message: t(`collection.hints.${state}`, {day: startDay}),
      }}>
      <UnfinishableDraftBanner draftKey={draftKey} />
      {isSupervisor && state === 'expired' && (
        <ActionButton
          variant="secondary"
          label={t('collection.newDueDate')}
          onPress={lendWithoutRequest}
        />
      )}
    </ResultScreen>
  );
};

export default UncollectableRequest;

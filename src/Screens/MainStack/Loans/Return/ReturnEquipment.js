import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import UnfinishableDraftBanner from '@components/Drafts/UnfinishableDraftBanner';
import PendingScreen from '@components/States/PendingScreen';
import {getReturnDraftKey} from '@domain/returnDraft';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import ResultScreen from '../Signing/ResultScreen';
import NextHandover from './NextHandover';
import ReturnFlow from './ReturnFlow';
import ReturnResult from './ReturnResult';

/** Route parameters: the `id` of the loan, and `isPassingOn` to continue into a handover. */
const ReturnEquipment = ({route}) => {
  const {t} = useTranslation();
  const {id, isPassingOn = false} = route.params;
  const loan = useLocalRecord('loan', id);
  const [returnedLoans, setReturnedLoans] = useState(null);

  if (returnedLoans) {
    return isPassingOn ? (
      <NextHandover loans={returnedLoans} />
    ) : (
      <ReturnResult loans={returnedLoans} />
    );
  }
  if (loan === undefined) {
    return <PendingScreen title={t('loanReturn.title')} />;
  }
  // A loan with an unsent return is still in the working set.
  return loan && !loan.returnedAt ? (
    <ReturnFlow
      key={loan.id}
      title={t(isPassingOn ? 'passOn.title' : 'loanReturn.title')}
      loan={loan}
      onFinished={setReturnedLoans}
    />
  ) : (
    <ResultScreen
      title={t('loanReturn.title')}
      outcome={{
        icon: 'keyboard-return',
        title: t('loanReturn.alreadyBack'),
        message: t('errors.loan_already_returned'),
      }}>
      <UnfinishableDraftBanner draftKey={getReturnDraftKey(id)} />
    </ResultScreen>
  );
};

export default ReturnEquipment;

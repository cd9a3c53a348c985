import {useTranslation} from 'react-i18next';
import FormSection from '@components/Forms/FormSection';
import {formatDateTime} from '@utils/dates';
import {joinDetails} from '@utils/text';
import ConditionSummary from '../ConditionSummary';
import EvidenceColumns, {EvidenceColumn} from '../EvidenceColumns';
import {hasScoreDecreased} from '@domain/loanRules';
import {useLoanLookups} from '../useLoanLookups';
import SignedCondition from './SignedCondition';
import StoredSignature from './StoredSignature';

const HandoverEvidence = ({loan}) => {
  const {t} = useTranslation();
  return (
    <>
      <ConditionSummary
        showsAiScore
        label={t('loanReturn.atHandover')}
        condition={loan.outCondition}
      />
      <EvidenceColumn>
        <StoredSignature
          signatureKey={loan.outSignatureKey}
          signerId={loan.borrowerUserId}
          aspectRatio={4 / 3}
        />
      </EvidenceColumn>
    </>
  );
};

const HandoverAndReturnEvidence = ({loan}) => {
  const {t} = useTranslation();
  return (
    <>
      <SignedCondition
        label={t('loanReturn.atHandover')}
        condition={loan.outCondition}
        signatureKey={loan.outSignatureKey}
        signerId={loan.borrowerUserId}
      />
      <SignedCondition
        label={t('loanReturn.atReturn')}
        condition={loan.returnCondition}
        isWorse={hasScoreDecreased(loan)}
        signatureKey={loan.returnSignatureKey}
        signerId={loan.returnSignerId}
      />
    </>
  );
};

const LoanEvidenceCard = ({loan}) => {
  const {t} = useTranslation();
  const {timeZone} = useLoanLookups(loan);
  const isClosedUnsigned = Boolean(loan.returnedAt) && !loan.returnCondition;
  return (
    <FormSection
      title={t('loanRecord.evidence')}
      hint={isClosedUnsigned && t('loanRecord.notSigned')}>
      <EvidenceColumns>
        {loan.returnCondition ? (
          <HandoverAndReturnEvidence loan={loan} />
        ) : (
          <HandoverEvidence loan={loan} />
        )}
        {loan.duplicateReturns.map(
          ({id, returnedAt, condition, signatureKey, signerId}) => (
            <SignedCondition
              key={id}
              label={joinDetails(
                t('loanRecord.duplicateReturn'),
                formatDateTime(returnedAt, timeZone),
              )}
              condition={condition}
              signatureKey={signatureKey}
              signerId={signerId}
            />
          ),
        )}
      </EvidenceColumns>
    </FormSection>
  );
};

export default LoanEvidenceCard;

import {useTranslation} from 'react-i18next';
import {EMPTY_CONDITION} from '@components/Condition/conditionScores';
import FormSection from '@components/Forms/FormSection';
import {formatDateTime} from '@utils/dates';
import {joinDetails} from '@utils/text';
import ConditionSummary, {ConditionComparison} from '../ConditionSummary';
import {hasConditionFallen} from '../loanRules';
import {useLoanLookups} from '../useLoanLookups';
import SignedCondition from './SignedCondition';

const LoanEvidenceCard = ({loan}) => {
  const {t} = useTranslation();
  const {timeZone} = useLoanLookups(loan);
  return (
    <FormSection title={t('loanRecord.evidence')}>
      <ConditionComparison>
        <SignedCondition
          label={t('loanReturn.atHandover')}
          condition={loan.outCondition}
          signatureKey={loan.outSignatureKey}
          signerId={loan.borrowerUserId}
        />
        {loan.returnCondition ? (
          <SignedCondition
            label={t('loanReturn.atReturn')}
            condition={loan.returnCondition}
            isWorse={hasConditionFallen(loan)}
            signatureKey={loan.returnSignatureKey}
            signerId={loan.returnSignerId}
          />
        ) : (
          <ConditionSummary
            label={t('loanReturn.atReturn')}
            condition={EMPTY_CONDITION}
            placeholder={t(
              loan.returnedAt
                ? 'loanRecord.notSigned'
                : 'loanRecord.notReturned',
            )}
          />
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
      </ConditionComparison>
    </FormSection>
  );
};

export default LoanEvidenceCard;

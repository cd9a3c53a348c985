import ConditionSummary from '../ConditionSummary';
import StoredSignature from './StoredSignature';

const SignedCondition = ({signatureKey, signerId, ...summaryProps}) => (
  <ConditionSummary showsAiScore {...summaryProps}>
    <StoredSignature signatureKey={signatureKey} signerId={signerId} />
  </ConditionSummary>
);

export default SignedCondition;

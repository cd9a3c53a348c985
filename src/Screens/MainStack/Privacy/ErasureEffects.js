import ExplanationCard from './ExplanationCard';

const REMOVED_ICONS = {
  identity: 'card-account-details-outline',
  access: 'logout',
  plans: 'calendar-remove-outline',
};
const KEPT_ICONS = {
  records: 'file-document-check-outline',
  evidence: 'draw',
};

const ErasureEffects = () => (
  <>
    <ExplanationCard translationKey="erasure.removed" icons={REMOVED_ICONS} />
    <ExplanationCard translationKey="erasure.kept" icons={KEPT_ICONS} />
  </>
);

export default ErasureEffects;

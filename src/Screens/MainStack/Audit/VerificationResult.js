import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import AppText from '@components/Text/AppText';
import {formatCount} from '@utils/numbers';
import MismatchList from './MismatchList';
import {getVerificationOutcome} from './verificationOutcome';
import {MAX_MISMATCH_COUNT} from './verifyInSteps';

// Every other outcome is a failure.
const TONES_BY_OUTCOME = {
  valid: 'success',
  matches: 'success',
  before_checkpoint: 'warning',
  heads_unavailable: 'warning',
};

const VerificationResult = ({result}) => {
  const {t} = useTranslation();
  const {mismatches, printedHeadStatus, storedHeadStatus} = result;
  const outcome = getVerificationOutcome(result);
  const values = {
    count: mismatches.length,
    total: formatCount(result.entryCount),
    sequence: result.firstInvalidSequence,
  };
  const notes = [
    outcome === 'valid' && t(`verification.storedHeads.${storedHeadStatus}`),
    outcome === 'mismatches' &&
      printedHeadStatus &&
      t(`verification.printedHeads.${printedHeadStatus}`),
    mismatches.length === MAX_MISMATCH_COUNT &&
      t('verification.listLimited', values),
  ].filter(Boolean);

  return (
    <>
      <Banner
        isAnnounced
        tone={TONES_BY_OUTCOME[outcome] ?? 'danger'}
        title={t(`verification.outcomes.${outcome}.title`, values)}
        message={t(`verification.outcomes.${outcome}.message`, values)}
      />
      {notes.length > 0 && (
        <AppText variant="secondary">{notes.join(' ')}</AppText>
      )}
      {mismatches.length > 0 && <MismatchList mismatches={mismatches} />}
    </>
  );
};

export default VerificationResult;

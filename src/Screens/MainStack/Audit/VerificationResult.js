import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {formatCount} from '@utils/numbers';

const TONES_BY_OUTCOME = {
  valid: 'success',
  invalid: 'danger',
  matches: 'success',
  differs: 'danger',
  after_head: 'danger',
  before_checkpoint: 'warning',
};

const VerificationResult = ({result}) => {
  const {t} = useTranslation();
  // A printed head proves nothing about a chain that is invalid.
  const outcome = result.isChainValid
    ? (result.printedHeadStatus ?? 'valid')
    : 'invalid';
  return (
    <Banner
      tone={TONES_BY_OUTCOME[outcome]}
      title={t(`verification.outcomes.${outcome}.title`)}
      message={t(`verification.outcomes.${outcome}.message`, {
        total: formatCount(result.entryCount),
        sequence: result.firstInvalidSequence,
      })}
    />
  );
};

export default VerificationResult;

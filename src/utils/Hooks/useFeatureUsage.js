import {useLookup} from '@providers/LookupProvider';
import {hasRecords} from '@sync/queries/records';
import {useLocalQuery} from './useLocalQuery';

/** Says which optional features the organisation uses, so that screens can omit the controls of the others. */
export const useFeatureUsage = () => {
  const hasCertificates = useLocalQuery(hasRecords, 'certificate');
  const isCertificateRequired = useLookup('category').list.some(
    category => category.certificateRequirements?.length > 0,
  );
  return {
    usesCertificates: hasCertificates || isCertificateRequired,
    usesQualifications: useLookup('qualification').list.length > 0,
  };
};

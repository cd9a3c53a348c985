import {listFindings} from '@sync/queries/drafts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import FindingBanner from './FindingBanner';

/** A banner for each unreported finding on this device for which `isIncluded(finding)` is true. */
const FindingBanners = ({isIncluded = () => true, authorAction}) => {
  const findings = useLocalQuery(listFindings) ?? [];
  return findings
    .filter(isIncluded)
    .map(finding => (
      <FindingBanner
        key={[finding.authorId, finding.draftKey, finding.assetId].join()}
        finding={finding}
        authorAction={authorAction}
      />
    ));
};

export default FindingBanners;

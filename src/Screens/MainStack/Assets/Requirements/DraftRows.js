import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getDraftRoute} from '@components/Drafts/getDraftRoute';
import {useReportAction} from '@components/Drafts/useReportAction';
import {listFindings} from '@sync/queries/drafts';
import {summariseDescription} from '@utils/describeRestriction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import RequirementRow from './RequirementRow';

const FindingRow = ({finding}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reportAction = useReportAction(finding);
  const isOwn = !finding.authorId;
  const resumeDraft = () => {
    const {name, params} = getDraftRoute(finding.draftKey);
    navigation.navigate(name, params);
  };

  return (
    <RequirementRow
      state="blocking"
      title={summariseDescription(finding.reason)}
      subtitle={t(
        isOwn ? 'requirements.draft.own' : 'requirements.draft.foreign',
      )}
      action={reportAction}
      secondaryAction={
        isOwn && {label: t('findings.finish'), onPress: resumeDraft}
      }
    />
  );
};

/** One row for each draft on this device that blocks `asset`. */
const DraftRows = ({asset}) => {
  const findings = useLocalQuery(listFindings) ?? [];
  return findings
    .filter(({assetId}) => assetId === asset.id)
    .map(finding => (
      <FindingRow
        key={[finding.authorId, finding.draftKey].join()}
        finding={finding}
      />
    ));
};

export default DraftRows;
